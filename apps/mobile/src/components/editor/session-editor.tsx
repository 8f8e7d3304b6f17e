import { addSession, describeSession } from '@workout-plan/core/editor/sessions'
import { METHOD_GUIDES } from '@workout-plan/core/methods/guides'
import { countOf, METHOD_LABELS } from '@workout-plan/core/model/labels'
import { WEEKDAYS } from '@workout-plan/core/plan/calendar'
import { estimateMinutes } from '@workout-plan/core/timeline/estimate'
import { useDeferredValue } from 'react'

import { RhythmStrip } from '@/components/methods/rhythm-strip'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { FieldError } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useEditor, useFieldError, useWorkbench } from '@/hooks/use-editor'
import { openSession } from '@/stores/editor-store'

import { BlockList } from './block-list'
import { showSessionMenu } from './menus/session-menu'
import { NameField } from './name-field'
import { RevealTarget } from './reveal-target'

import type { DraftSession } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

function SessionFigures({ session }: { session: DraftSession }): ReactElement {
  const { library } = useWorkbench().context
  const facts = [
    countOf(session.items.length, 'exercise'),
    `about ${estimateMinutes(session.items, library)}\u00A0min`,
    session.day === undefined ? undefined : WEEKDAYS[session.day],
  ]
  return (
    <>
      <Text variant="small" color="secondary" tabular>{facts.filter(Boolean).join(' · ')}</Text>
      <RhythmStrip items={session.items} height={32} />
    </>
  )
}

function SessionCard({ session }: { session: DraftSession }): ReactElement {
  const workbench = useWorkbench()
  const { editor } = workbench
  const { id, name } = session
  const nameError = useFieldError('name', id)
  const itemsError = useFieldError('items', id)
  const settled = useDeferredValue(session)
  return (
    <Card style={{ gap: SPACE.sm, paddingTop: SPACE.sm }}>
      <Row gap="none" align="flex-start" style={{ marginRight: -SPACE.sm }}>
        <Stack grow>
          <NameField
            label="Session name"
            variant="heading"
            value={name}
            error={nameError}
            onChangeText={text => editor.edit(draft => describeSession(draft, id, { name: text }), `${id}/name`)}
          />
        </Stack>
        {session.items.length > 1 && (
          <IconButton
            label="Reorder or select exercises"
            icon="swap-vertical"
            onPress={() => editor.setState({ arranging: { what: 'items' } })}
          />
        )}
        <IconButton label="Session options" icon="ellipsis-horizontal" onPress={() => showSessionMenu(workbench)} />
      </Row>
      {session.items.length > 0 && <SessionFigures session={settled} />}
      {session.items.length === 0 && !itemsError && <Text variant="small" color="secondary">No exercises yet</Text>}
      <FieldError message={itemsError} />
    </Card>
  )
}

function FirstSteps(): ReactElement {
  const method = useEditor(state => state.history.present.method)
  return (
    <EmptyState
      icon="barbell-outline"
      title="Pick exercises, and the numbers fill themselves in"
      hint={`${METHOD_LABELS[method]}: ${METHOD_GUIDES[method].tagline.toLowerCase()}. You can change every number.`}
    />
  )
}

function NoSessions(): ReactElement {
  const { editor, context } = useWorkbench()
  const error = useFieldError('sessions')
  const action = { label: 'Add session', onPress: () => editor.edit(draft => addSession(draft, context.newId)) }
  return (
    <RevealTarget revealId="sessions" style={{ gap: SPACE.sm }}>
      <FieldError message={error} />
      <EmptyState icon="calendar-outline" title="No sessions" hint="A session is one day's workout." action={action} />
    </RevealTarget>
  )
}

export function SessionEditor(): ReactElement {
  const session = useEditor(openSession)
  if (!session)
    return <NoSessions />
  return (
    <Stack key={session.id}>
      <RevealTarget revealId={session.id}><SessionCard session={session} /></RevealTarget>
      {session.items.length > 0 ? <BlockList items={session.items} /> : <FirstSteps />}
    </Stack>
  )
}
