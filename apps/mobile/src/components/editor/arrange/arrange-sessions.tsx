import { moveSession } from '@workout-plan/core/editor/sessions'
import { countOf } from '@workout-plan/core/model/labels'

import { Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useEditor, useWorkbench } from '@/hooks/use-editor'

import { sessionName } from '../session-name'
import { DragRow, DragScreen } from './drag-screen'

import type { ReactElement } from 'react'

export function ArrangeSessions(): ReactElement {
  const { editor } = useWorkbench()
  const sessions = useEditor(state => state.history.present.sessions)
  const move = (id: string, to: number): void => editor.edit(draft => moveSession(draft, id, to))
  return (
    <DragScreen
      title="Sessions"
      hint="Drag by the handle. You train the sessions in this order."
      entries={sessions}
      onMove={move}
      renderEntry={(session, index) => (
        <DragRow name={sessionName(session)} onStep={by => move(session.id, index + by)}>
          <Stack gap="none" grow style={{ padding: SPACE.md }}>
            <Text weight="bold">{sessionName(session)}</Text>
            <Text variant="small" color="secondary">{countOf(session.items.length, 'exercise')}</Text>
          </Stack>
        </DragRow>
      )}
    />
  )
}
