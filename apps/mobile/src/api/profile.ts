import { send } from './client'

import type { ProfileChange } from '@workout-plan/core/api/schema'

export async function sendProfileChange(change: ProfileChange): Promise<void> {
  await send({ method: 'PATCH', url: '/profile', data: change })
}
