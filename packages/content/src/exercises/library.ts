import { ANIMATED_CLIPS_PATH } from '@workout-plan/core/exercise/library'

import { EXERCISE_FACTS } from './facts'
import manifest from './media-manifest.json' with { type: 'json' }

import type { Exercise } from '@workout-plan/core/exercise/schema'

const MEDIA: Partial<Record<string, { video: string, thumb: string }>> = manifest

function mediaUrl(file?: string): string {
  return file ? ANIMATED_CLIPS_PATH + file : ''
}

export const EXERCISES: Exercise[] = EXERCISE_FACTS.map(facts => ({
  ...facts,
  videoUrl: mediaUrl(MEDIA[facts.id]?.video),
  thumbUrl: mediaUrl(MEDIA[facts.id]?.thumb),
}))
