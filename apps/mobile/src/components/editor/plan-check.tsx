import { adviseOnPlan } from '@workout-plan/core/coaching/review'
import { memo, useDeferredValue, useState } from 'react'

import { WeeklySetsChart } from '@/components/plan/weekly-sets-chart'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { SectionTitle } from '@/components/ui/section-title'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { useEditor, useWorkbench } from '@/hooks/use-editor'

import { sessionName } from './session-name'

import type { Finding } from '@workout-plan/core/coaching/finding'
import type { DraftSession } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

const FIRST_TIPS = 4
const NO_SESSIONS: DraftSession[] = []

function Tip({ finding, session }: { finding: Finding, session: DraftSession | undefined }): ReactElement {
  const { editor } = useWorkbench()
  const words = (
    <Row align="flex-start">
      <Icon name="bulb-outline" size={18} color="warning" />
      <Stack gap="none" grow>
        {session && <Text variant="small" weight="bold">{sessionName(session)}</Text>}
        <Text variant="small">{finding.message}</Text>
      </Stack>
      {session && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  )
  if (!session)
    return words
  const show = (): void => editor.setState({ sessionId: session.id, revealId: finding.itemId ?? session.id })
  return <Tappable label={`${sessionName(session)}: ${finding.message}`} onPress={show}>{words}</Tappable>
}

const Report = memo(({ sessions }: { sessions: DraftSession[] }): ReactElement | null => {
  const { context } = useWorkbench()
  const [showsAll, setShowsAll] = useState(false)
  if (sessions.every(session => session.items.length === 0))
    return null
  const findings = adviseOnPlan(sessions, context, context.library)
  const hidden = showsAll ? 0 : Math.max(0, findings.length - FIRST_TIPS)
  const tips = findings.slice(0, findings.length - hidden).map((finding, place) => ({ finding, place }))
  return (
    <>
      <SectionTitle title="Advice" />
      <Card>
        <Text variant="small" color="secondary">
          {tips.length > 0
            ? 'For your goal and level, with the sessions as one week. You can save either way.'
            : 'Nothing to improve: this week suits your goal and level.'}
        </Text>
        {tips.map(({ finding, place }) => (
          <Tip key={place} finding={finding} session={sessions.find(session => session.id === finding.sessionId)} />
        ))}
        {hidden > 0 && (
          <Button small variant="secondary" label={`Show ${hidden} more`} onPress={() => setShowsAll(true)} />
        )}
      </Card>
      <SectionTitle title="Weekly sets" />
      <Card><WeeklySetsChart sessions={sessions} library={context.library} /></Card>
    </>
  )
})

/** Follows each edit a moment later, so that checking the whole plan never holds up a keystroke. */
export function PlanCheck(): ReactElement {
  const sessions = useEditor(state => state.history.present.sessions)
  return <Report sessions={useDeferredValue(sessions, NO_SESSIONS)} />
}
