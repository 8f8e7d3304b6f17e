import type { IconName } from '@/components/ui/icon'
import type { SessionKind } from '@workout-plan/core/model/vocabulary'

export const SESSION_ICONS: Record<SessionKind, IconName> = { strength: 'barbell', intervals: 'flash', easy: 'walk' }
