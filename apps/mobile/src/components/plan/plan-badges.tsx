import { LEVEL_LABELS } from '@workout-plan/core/model/labels'

import { Badge } from '@/components/ui/badge'

import type { Tone } from '@/components/ui/badge'
import type { Tier } from '@workout-plan/core/account/schema'
import type { Level } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

const LEVEL_TONES: Record<Level, Tone> = { beginner: 'success', intermediate: 'warning', advanced: 'danger' }

export function LevelBadge({ level }: { level: Level }): ReactElement {
  return <Badge label={LEVEL_LABELS[level]} tone={LEVEL_TONES[level]} />
}

/** Subscribers need no marks. During the trial they show which plans will lock. */
export function accessWord(isFree: boolean, tier: Tier): string | undefined {
  if (tier === 'premium')
    return undefined
  if (isFree)
    return 'Free'
  return tier === 'free' ? 'Locked' : 'Premium'
}

export function AccessBadge({ isFree, tier }: { isFree: boolean, tier: Tier }): ReactElement | null {
  if (tier === 'premium')
    return null
  if (isFree)
    return <Badge label="Free" />
  return <Badge label="Premium" tone="accent" icon={tier === 'free' ? 'lock-closed' : 'sparkles'} />
}
