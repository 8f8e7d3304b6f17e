import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { db } from '@/db/database'

import type { Topic } from './keys'
import type { Db } from '@/db/database'
import type { QueryClient, UseMutationResult } from '@tanstack/react-query'

export type StoredKey = readonly [Topic, ...unknown[]]

/** Reads from the device database: undefined while loading. A failure goes to the error screen. */
export function useStored<Data>(queryKey: StoredKey, read: (on: Db) => Promise<Data>): Data | undefined {
  return useQuery({ queryKey, queryFn: () => read(db), throwOnError: true }).data
}

export async function reloadTopics(client: QueryClient, topics: readonly Topic[]): Promise<void> {
  await Promise.all(topics.map(async (topic) => {
    // A first load under way would otherwise be reused, and it may predate the write.
    await client.cancelQueries({ queryKey: [topic] })
    await client.invalidateQueries({ queryKey: [topic] })
  }))
}

/** A write that settles once the screens show it. A failure is shown as a message. */
export function useWrite<Input = void, Result = void>(
  topics: readonly Topic[],
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient()
  return useMutation({ mutationFn: write, onSuccess: () => reloadTopics(client, topics) })
}
