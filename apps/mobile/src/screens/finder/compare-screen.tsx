import { Comparison } from '@/components/finder/comparison'
import { LockedPlan } from '@/components/finder/locked-plan'
import { MissingFromCatalogue, PLAN_SKELETON } from '@/components/finder/missing-from-catalogue'
import { BackButton } from '@/components/ui/back-button'
import { TappableCard } from '@/components/ui/card'
import { Row, Stack } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useExpertPlan } from '@/hooks/queries/use-catalogue'
import { useLibrary } from '@/hooks/queries/use-library'
import { useAccess } from '@/hooks/use-access'
import { useOpenPlan } from '@/hooks/use-open-plan'

import type { ScreenProps } from '@/navigation/routes'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

function ColumnHead({ plan }: { plan: ExpertPlan }): ReactElement {
  const open = useOpenPlan()
  return (
    <TappableCard
      label={`Open ${plan.title}`}
      onPress={() => open(plan)}
      style={{ flex: 1, gap: 2, paddingVertical: 10, justifyContent: 'space-between' }}
    >
      <Text variant="small" weight="bold" maxScale={1.2} numberOfLines={3}>{plan.title}</Text>
      <Text variant="caption" weight="medium" color="accent" maxScale={1.2}>Open plan</Text>
    </TappableCard>
  )
}

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const first = useExpertPlan(route.params.firstId)
  const second = useExpertPlan(route.params.secondId)
  const library = useLibrary()
  const { allows } = useAccess()
  if (first === null || second === null)
    return <Screen title="Compare" back><MissingFromCatalogue /></Screen>
  if (!first || !second || !library)
    return <Screen back><Skeleton heights={PLAN_SKELETON} /></Screen>
  const locked = [first, second].find(plan => !allows({ to: 'useExpertPlan', plan }))
  if (locked)
    return <LockedPlan plan={locked} />
  return (
    <Screen
      bar={(
        <Stack gap="sm">
          <Row gap="md">
            <BackButton />
            <Text role="heading" aria-level={1} variant="title">Compare</Text>
          </Row>
          <Row align="stretch">
            <ColumnHead plan={first} />
            <ColumnHead plan={second} />
          </Row>
        </Stack>
      )}
    >
      <Comparison plans={[first, second]} library={library} />
    </Screen>
  )
}
