import { GOAL_GUIDES } from '@workout-plan/core/finder/wording'
import { countOf, GOAL_LABELS } from '@workout-plan/core/model/labels'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { TappableCard } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useFinder } from '@/hooks/use-finder'
import { useTheme } from '@/hooks/use-theme'

import { GOAL_ICONS } from './goal-icons'

import type { Finder } from '@/hooks/use-finder'
import type { Goal } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

const WIDTH_FOR_ICONS = 370

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.xs, padding: 10, borderWidth: 2 },
  count: { marginLeft: 'auto', flexShrink: 0 },
})

interface GoalTileProps {
  goal: Goal
  count: number
  selected: boolean
  onChange: Finder['change']
}

function GoalTile({ goal, count, selected, onChange }: GoalTileProps): ReactElement {
  const { colors, largeText } = useTheme()
  const hasRoom = useWindowDimensions().width >= WIDTH_FOR_ICONS
  const paint = selected
    ? { borderColor: colors.accentFill, backgroundColor: colors.accentTint }
    : { borderColor: colors.card }
  return (
    <TappableCard
      role="radio"
      aria-checked={selected}
      label={`${GOAL_LABELS[goal]}, ${countOf(count, 'plan')}. ${GOAL_GUIDES[goal]}`}
      onPress={() => onChange({ goal })}
      style={[styles.tile, paint, { flexBasis: largeText ? '100%' : '45%' }]}
    >
      <Row gap="xs">
        {hasRoom && <Icon name={GOAL_ICONS[goal]} size={16} color={selected ? 'accent' : 'text'} />}
        <Text variant="small" weight="bold" color={selected ? 'accent' : 'text'}>{GOAL_LABELS[goal]}</Text>
        <Text variant="caption" color="secondary" tabular style={styles.count}>{count}</Text>
      </Row>
      {(selected || !largeText) && <Text variant="caption" color="secondary">{GOAL_GUIDES[goal]}</Text>}
    </TappableCard>
  )
}

export function GoalTiles(): ReactElement {
  const { count, filters, change } = useFinder()
  const chosen = filters.goal
  return (
    <Row role="radiogroup" aria-label="Goal" wrap align="stretch">
      {count('goal').options.map(({ value, count: left }) => (
        <GoalTile key={value} goal={value} count={left} selected={value === chosen} onChange={change} />
      ))}
    </Row>
  )
}
