import { useNavigation } from '@react-navigation/native'
import { countOf, GOAL_LABELS, LEVEL_LABELS } from '@workout-plan/core/model/labels'

import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useAnswers } from '@/hooks/use-profile'

import type { ReactElement } from 'react'

export function FindPlanCard(): ReactElement {
  const navigation = useNavigation()
  const { goal, level, daysPerWeek } = useAnswers()
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading">No plan yet</Text>
        <Text variant="small" color="secondary">See which plans fit your answers, and why.</Text>
      </Stack>
      <Row wrap>
        <Badge tone="accent" label={GOAL_LABELS[goal]} />
        <Badge tone="accent" label={LEVEL_LABELS[level]} />
        <Badge tone="accent" label={`${countOf(daysPerWeek, 'day')} a week`} />
      </Row>
      <Button label="Find your plan" icon="search" onPress={() => navigation.navigate('Finder')} />
    </Card>
  )
}
