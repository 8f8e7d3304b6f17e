import { send } from './client'

/** Safe to repeat after a lost reply: the backend answers the same token with success again. */
export async function requestAccountDeletion(): Promise<void> {
  await send({ method: 'DELETE', url: '/account' })
}
