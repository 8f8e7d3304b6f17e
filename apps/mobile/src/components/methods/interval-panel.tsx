import { effortKey } from '@workout-plan/core/timeline/steps'
import { formatWeight } from '@workout-plan/core/units/weight'
import { hasRepsToCount } from '@workout-plan/core/workout/round-reps'
import { lastTimeOf, valuesOf } from '@workout-plan/core/workout/set-values'
import { exerciseOf, refOf } from '@workout-plan/core/workout/workout'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useUnit } from '@/hooks/use-profile'
import { useWorkout } from '@/stores/workout-store'

import { RepPicker } from './rep-picker'
import { STAGE_TEXT_SCALE, useStageRoom } from './stage'

import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { Scene } from '@workout-plan/core/timer/scene'
import type { ReactElement } from 'react'

const LONG_NAME = 18

const SIZES = {
  roomy: { panel: 216, gap: 'md', row: 104, thumb: 88, name: 'display', longName: 'title', next: 'heading' },
  tight: { panel: 140, gap: 'xs', row: 56, thumb: 52, name: 'heading', longName: 'heading', next: 'large' },
} as const

type Sizes = typeof SIZES[keyof typeof SIZES]

function WorkNotes({ scene, sizes }: { scene: Scene, sizes: Sizes }): ReactElement {
  const { step } = scene
  const unit = useUnit()
  const scale = sizes === SIZES.roomy ? STAGE_TEXT_SCALE : 1
  const loadKg = useWorkout(workout => valuesOf(workout, step).loadKg)
  const lastReps = useWorkout(workout => lastTimeOf(workout, step)?.reps)
  const facts = [loadKg && formatWeight(loadKg, unit), lastReps && `Last time ${lastReps} reps`].filter(Boolean)
  return (
    <Stack gap="xs">
      <Text variant={sizes.next} maxScale={1} numberOfLines={1}>{scene.next}</Text>
      {scene.advice && <Text maxScale={scale} numberOfLines={1}>{scene.advice}</Text>}
      {facts.length > 0 && <Text maxScale={scale} numberOfLines={1}>{facts.join(' · ')}</Text>}
    </Stack>
  )
}

interface IntervalPanelProps {
  scene: Scene
  onNote: (round: EffortRef) => void
}

/** The exercise and what follows it; during a rest, the reps of the round before. Its height never changes. */
export function IntervalPanel({ scene, onNote }: IntervalPanelProps): ReactElement {
  const sizes = SIZES[useStageRoom()]
  const workout = useWorkout(running => running)
  const { featured, place, step, phase } = scene
  const name = featured?.name ?? (phase === 'done' ? 'Save your workout' : 'Finish')
  const isResting = phase === 'rest' || phase === 'setRest'
  const hasCaption = phase !== 'work' && sizes === SIZES.roomy
  return (
    <Stack gap={sizes.gap} style={{ height: sizes.panel }}>
      <Row gap="md" style={{ height: sizes.row }}>
        {featured && <ExerciseThumb exercise={exerciseOf(workout, featured.item)} size={sizes.thumb} />}
        <Stack gap="none" grow>
          {hasCaption && <Text weight="medium" maxScale={1}>Next</Text>}
          <Text variant={name.length > LONG_NAME ? sizes.longName : sizes.name} maxScale={1} numberOfLines={2}>
            {phase === 'work' || hasCaption ? name : `Next: ${name}`}
          </Text>
        </Stack>
      </Row>
      {phase === 'work' && <WorkNotes scene={scene} sizes={sizes} />}
      {isResting && hasRepsToCount(workout, place) && (
        <RepPicker key={effortKey(step)} round={step} place={place} onMore={() => onNote(refOf(step))} />
      )}
    </Stack>
  )
}
