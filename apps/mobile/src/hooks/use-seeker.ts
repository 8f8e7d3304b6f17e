import { useTrainingSettings } from './queries/use-training-settings'
import { useAccess } from './use-access'
import { useAnswers } from './use-profile'

import type { Seeker } from '@workout-plan/core/finder/filters'

/** The user as the finder sees them. Undefined until their equipment is read. */
export function useSeeker(): Seeker | undefined {
  const answers = useAnswers()
  const settings = useTrainingSettings()
  const { tier } = useAccess()
  return settings && { ...answers, gear: settings.gear, tier }
}
