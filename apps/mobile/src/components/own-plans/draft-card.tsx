import { useNavigation } from '@react-navigation/native'
import { countOf } from '@workout-plan/core/model/labels'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { askToConfirm } from '@/stores/dialog-store'
import { dropDraft } from '@/stores/drafts-store'

import type { StoredDraft } from '@/stores/drafts-store'
import type { ReactElement } from 'react'

export function DraftCard({ subject, draft }: StoredDraft): ReactElement {
  const navigation = useNavigation()
  const name = draft.name.trim() || 'Unnamed plan'
  const exercises = countOf(draft.sessions.flatMap(session => session.items).length, 'exercise')
  const isNew = subject.planId === undefined

  async function discard(): Promise<void> {
    const title = isNew ? `Discard ${name}?` : `Discard the changes to ${name}?`
    if (await askToConfirm({ title, confirmLabel: 'Discard', danger: true }))
      dropDraft(subject)
  }

  return (
    <Card fill="accentTint" role="group" aria-label={`Draft of ${name}`}>
      <Stack gap="none">
        <Text variant="caption" weight="medium" color="accent">{isNew ? 'Unsaved draft' : 'Unsaved changes'}</Text>
        <Text variant="large" weight="bold" numberOfLines={2}>{name}</Text>
        <Text variant="small" color="secondary">{`${countOf(draft.sessions.length, 'session')} · ${exercises}`}</Text>
      </Stack>
      <Row wrap>
        <Button small grow variant="ghost" label="Discard" onPress={discard} />
        <Button small grow label="Continue" onPress={() => navigation.navigate('PlanEditor', subject)} />
      </Row>
    </Card>
  )
}
