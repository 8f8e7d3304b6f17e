import { send } from './client'

import type { CatalogueReply } from '@workout-plan/core/api/schema'

export async function fetchCatalogue(since: number): Promise<CatalogueReply> {
  return (await send<CatalogueReply>({ url: '/catalogue', params: { since } })).data
}
