import { sameElements } from '@workout-plan/core/editor/draft'
import { estimateSeconds } from '@workout-plan/core/timeline/estimate'
import { blocksOf, takesTurns } from '@workout-plan/core/timeline/groups'
import { formatClock } from '@workout-plan/core/units/duration'
import { Fragment, memo, useDeferredValue } from 'react'
import { StyleSheet } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Divider, Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useWorkbench } from '@/hooks/use-editor'
import { SCROLL_STYLES } from '@/lib/scroll-styles'

import { blockNames } from './block-names'
import { ItemRow } from './item-row'
import { showBlockMenu } from './menus/block-menu'

import type { DraftItem } from '@workout-plan/core/editor/draft'
import type { Block } from '@workout-plan/core/timeline/groups'
import type { ReactElement } from 'react'

/** As many as fill a screen. They show first, and the others follow at once. */
const FIRST_BLOCKS = 3

const styles = StyleSheet.create({
  card: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  header: { marginRight: -SPACE.xs, marginBottom: -SPACE.xs },
})

interface BlockProps {
  block: Block
  /** Missing for an exercise on its own. */
  name: string | undefined
}

function BlockHeader({ block, name }: { block: Block, name: string }): ReactElement {
  const workbench = useWorkbench()
  const seconds = estimateSeconds(block.items, workbench.context.library)
  const isTimed = block.items.every(item => item.workSec !== undefined)
  return (
    <Row style={styles.header}>
      <Row grow wrap>
        <Badge label={name} tone="accent" />
        <Text variant="small" color="secondary" tabular>
          {isTimed ? formatClock(seconds) : `about ${Math.ceil(seconds / 60)} min`}
        </Text>
      </Row>
      <IconButton
        label={`Options for ${name}`}
        icon="ellipsis-horizontal"
        color="accent"
        onPress={() => showBlockMenu(workbench, block, name)}
      />
    </Row>
  )
}

const BlockCard = memo(({ block, name }: BlockProps): ReactElement => (
  <Card style={[styles.card, SCROLL_STYLES.skippedOutOfSight]}>
    {name && <BlockHeader block={block} name={name} />}
    {block.items.map((item, index) => (
      <Fragment key={item.id}>
        {index > 0 && <Divider />}
        <ItemRow item={item} endsSet={!takesTurns(block.method) || index === block.items.length - 1} />
      </Fragment>
    ))}
  </Card>
), (before, after) => before.name === after.name && sameElements(before.block.items, after.block.items))

export function BlockList({ items }: { items: DraftItem[] }): ReactElement {
  const blocks = blocksOf(items).slice(0, useDeferredValue(Infinity, FIRST_BLOCKS))
  const names = blockNames(items)
  return (
    <Stack>
      {blocks.map(block => <BlockCard key={block.id} block={block} name={names.get(block.id)} />)}
    </Stack>
  )
}
