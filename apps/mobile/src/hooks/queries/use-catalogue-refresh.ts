import { useQueryClient } from '@tanstack/react-query'

import { fetchCatalogue } from '@/api/catalogue'
import { storeCatalogue } from '@/db/catalogue'
import { db } from '@/db/database'
import { readDocument } from '@/db/documents'

import { useRefresh } from './use-refresh'
import { reloadTopics } from './use-stored'

import type { QueryClient, UseQueryResult } from '@tanstack/react-query'

/** On a new device, waits for the first download. False if that fails. */
export async function catalogueArrives(client: QueryClient): Promise<boolean> {
  const isStored = async (): Promise<boolean> => await readDocument(db, 'catalogueRevision') !== undefined
  if (!await isStored())
    await client.refetchQueries({ queryKey: ['refresh', 'catalogue'] }, { cancelRefetch: false })
  return isStored()
}

export function useCatalogueRefresh(): UseQueryResult<true> {
  const client = useQueryClient()
  return useRefresh('catalogue', async () => {
    const revision = await readDocument(db, 'catalogueRevision') ?? 0
    const reply = await fetchCatalogue(revision)
    if (reply.revision === revision)
      return
    await storeCatalogue(reply)
    await reloadTopics(client, ['catalogue', 'library'])
  })
}
