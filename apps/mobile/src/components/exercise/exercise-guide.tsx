import { ANIMATED_CLIPS_PATH } from '@workout-plan/core/exercise/library'
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@workout-plan/core/model/labels'

import { Badge } from '@/components/ui/badge'
import { Row, Stack } from '@/components/ui/layout'
import { ScreenTitle } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

import { ExerciseClip } from './exercise-clip'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement } from 'react'

interface ExerciseGuideProps {
  exercise: Exercise
  /** Shows the name under the clip. A sheet has it in its title instead. */
  named?: boolean
}

export function ExerciseGuide({ exercise, named }: ExerciseGuideProps): ReactElement {
  const { name, videoUrl, muscleGroup, secondaryMuscles, equipment, needs, cues } = exercise
  return (
    <Stack gap="lg">
      {videoUrl !== '' && (
        <Stack gap="xs">
          <ExerciseClip videoUrl={videoUrl} name={name} />
          {videoUrl.startsWith(ANIMATED_CLIPS_PATH) && (
            <Text variant="caption" color="muted" center>Animated demonstration</Text>
          )}
        </Stack>
      )}
      <Stack gap="sm">
        {named && <ScreenTitle title={name} />}
        <Row wrap>
          <Badge label={MUSCLE_LABELS[muscleGroup]} tone="accent" icon="body-outline" />
          {[...new Set([equipment, ...needs])].map(piece => <Badge key={piece} label={EQUIPMENT_LABELS[piece]} />)}
        </Row>
        {secondaryMuscles.length > 0 && (
          <Text variant="small" color="secondary">
            {`Also works: ${secondaryMuscles.map(muscle => MUSCLE_LABELS[muscle].toLowerCase()).join(', ')}`}
          </Text>
        )}
      </Stack>
      {videoUrl === '' && <Text color="secondary">There is no demonstration for this exercise.</Text>}
      {cues.length > 0 && (
        <Stack role="list" aria-label="Cues">
          {cues.map((cue, index) => (
            <Row key={cue} role="listitem" gap="md" align="flex-start">
              <Text weight="bold" color="accent" tabular style={{ flexShrink: 0 }}>{index + 1}</Text>
              <Text>{cue}</Text>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  )
}
