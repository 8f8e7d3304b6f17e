import { send } from './client'

import type { CatalogueReply } from '@workout-plan/core/api/schema'

// By default axios hands over a reply that was cut short as text, in place of failing.
const STRICT_JSON = { responseType: 'json', transitional: { silentJSONParsing: false } } as const

export async function fetchCatalogue(since: number): Promise<CatalogueReply> {
  return (await send<CatalogueReply>({ url: '/catalogue', params: { since }, ...STRICT_JSON })).data
}
