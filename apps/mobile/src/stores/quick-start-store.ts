import { defaultQuickStart } from '@workout-plan/core/methods/quick-start'

import { createAccountStore } from './account-store'

import type { IntervalMethod } from '@workout-plan/core/methods/presets'
import type { QuickStart } from '@workout-plan/core/methods/quick-start'

/** Each method’s quick timer, as the user last set it. */
export const quickStartStore = createAccountStore<Record<IntervalMethod, QuickStart>>('quick-start', {
  tabata: defaultQuickStart('tabata'),
  hiit: defaultQuickStart('hiit'),
})
