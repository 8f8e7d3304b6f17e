import { editItems } from '@workout-plan/core/editor/draft'
import { shortenTo, TARGET_MINUTES, usualTargets } from '@workout-plan/core/editor/shorten'
import { estimateMinutes } from '@workout-plan/core/timeline/estimate'
import { readNumber } from '@workout-plan/core/units/typed-number'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { NumberField } from '@/components/ui/input'
import { Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useEditor, useWorkbench } from '@/hooks/use-editor'

import { sessionName } from '../session-name'
import { ChangeList } from './change-list'

import type { DraftSession } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

function outcome(before: number, after: number, wanted: number): string {
  if (before <= wanted)
    return `It takes about ${before} min, which fits already.`
  return after <= wanted
    ? `From ${before} min to ${after} min. Sets go first, then the smaller exercises.`
    : `${after} min is as short as it gets with its warm-up and one exercise or block.`
}

export function ShortenSheet({ session, onClose }: { session: DraftSession, onClose: () => void }): ReactElement {
  const { editor, context: { library } } = useWorkbench()
  const draft = useEditor(state => state.history.present)
  const before = estimateMinutes(session.items, library)
  const targets = usualTargets(before)
  const [text, setText] = useState(String(targets.at(-1) ?? before))
  const typed = readNumber(text, { label: 'Minutes', range: TARGET_MINUTES, whole: true })
  const wanted = typed.ok ? typed.value : undefined
  const items = wanted === undefined ? session.items : shortenTo(session.items, wanted, library)
  const proposal = editItems(draft, session.id, () => items)

  function apply(): void {
    editor.edit(() => proposal)
    onClose()
  }

  const actions = (
    <>
      <Button grow variant="secondary" label="Cancel" onPress={onClose} />
      <Button grow label="Apply" disabled={proposal === draft} onPress={apply} />
    </>
  )
  return (
    <Sheet title={`Shorten ${sessionName(session)}`} onClose={onClose} actions={actions}>
      <NumberField
        label="Minutes at most"
        value={text}
        error={typed.ok ? undefined : typed.message}
        onChangeText={setText}
      />
      <Row wrap style={{ rowGap: 0 }}>
        {targets.map(minutes => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            selected={minutes === wanted}
            onPress={() => setText(`${minutes}`)}
          />
        ))}
      </Row>
      {wanted !== undefined && <Text variant="small">{outcome(before, estimateMinutes(items, library), wanted)}</Text>}
      <ChangeList draft={draft} proposal={proposal} />
    </Sheet>
  )
}
