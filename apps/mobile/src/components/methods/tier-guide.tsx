import { TIER_CUES } from '@workout-plan/core/methods/guides'
import { formatTempo, paceOf } from '@workout-plan/core/methods/tempo'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { deferred } from '@/components/ui/deferred'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useLibrary } from '@/hooks/queries/use-library'
import { useTheme } from '@/hooks/use-theme'
import { dispatchWorkout } from '@/stores/workout-store'

import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const TempoPacer = deferred(async () => (await import('./tempo-pacer')).TempoPacer)

interface TierGuideProps {
  item: PlanItem
  onCounted: (reps: number) => void
}

/** How a Hatfield tier is lifted, and the way to its pacer. */
export function TierGuide({ item, onCounted }: TierGuideProps): ReactElement | null {
  const { largeText } = useTheme()
  const exercise = useLibrary()?.get(item.exerciseId)
  const [pacing, setPacing] = useState(false)
  const { tier, reps } = item
  if (!tier || reps === undefined)
    return null

  function pace(): void {
    // The set begins, so a rest that is still counting would only talk over the pacer.
    dispatchWorkout({ type: 'stopTimer' })
    setPacing(true)
  }

  return (
    <Row gap="md" wrap={largeText}>
      <Stack gap="none" grow style={largeText && { flexBasis: '100%' }}>
        <Text variant="small" weight="bold">{formatTempo(tier)}</Text>
        <Text variant="small" color="secondary">{TIER_CUES[tier]}</Text>
      </Stack>
      <Button
        small
        variant="secondary"
        icon="pulse"
        label="Pace"
        aria-label={`Pace a set of ${exercise?.name ?? 'this exercise'}`}
        onPress={pace}
      />
      {pacing && (
        <TempoPacer
          item={item}
          name={exercise?.name ?? 'Tempo'}
          pace={paceOf(tier, item.repsMax ?? reps, exercise)}
          onCounted={onCounted}
          onClose={() => setPacing(false)}
        />
      )}
    </Row>
  )
}
