import type { IconName } from '@/components/ui/icon'
import type { Goal } from '@workout-plan/core/model/vocabulary'

export const GOAL_ICONS: Record<Goal, IconName> = {
  lose_weight: 'flame-outline',
  build_muscle: 'barbell-outline',
  tone: 'body-outline',
  fitness: 'heart-outline',
}
