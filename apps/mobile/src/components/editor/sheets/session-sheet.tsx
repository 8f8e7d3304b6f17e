import { describeSession } from '@workout-plan/core/editor/sessions'
import { WEEKDAYS } from '@workout-plan/core/plan/calendar'

import { Button } from '@/components/ui/button'
import { ChipChoice } from '@/components/ui/chip-choice'
import { TextField } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { useFieldError, useWorkbench } from '@/hooks/use-editor'

import type { DraftSession } from '@workout-plan/core/editor/draft'
import type { SessionDetails } from '@workout-plan/core/editor/sessions'
import type { SessionKind } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

const KINDS: Record<SessionKind, string> = { strength: 'Strength', intervals: 'Intervals', easy: 'Easy day' }
const DAYS: Record<string, string> = { any: 'Any day', ...Object.fromEntries(WEEKDAYS.map(day => [day, day])) }

export function SessionSheet({ session, onClose }: { session: DraftSession, onClose: () => void }): ReactElement {
  const { editor } = useWorkbench()
  const { id } = session
  const error = useFieldError('name', id)
  const change = (details: SessionDetails, field?: string): void =>
    editor.edit(draft => describeSession(draft, id, details), field)

  function chooseDay(name: string): void {
    const day = WEEKDAYS.findIndex(weekday => weekday === name)
    change({ day: day < 0 ? undefined : day })
  }

  return (
    <Sheet title="Session" onClose={onClose} actions={<Button grow label="Done" onPress={onClose} />}>
      <TextField
        label="Name"
        value={session.name}
        error={error}
        onChangeText={name => change({ name }, `${id}/name`)}
      />
      <ChipChoice
        label="Suggested day"
        options={DAYS}
        value={WEEKDAYS[session.day ?? -1] ?? 'any'}
        onChange={chooseDay}
      />
      <ChipChoice label="Kind" options={KINDS} value={session.kind} onChange={kind => change({ kind })} />
    </Sheet>
  )
}
