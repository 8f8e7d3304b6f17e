import { useQuery } from '@tanstack/react-query'

import type { UseQueryResult } from '@tanstack/react-query'

const RETRY_MS = 30_000

/** Runs a call to the backend at first use, on return to the app, on reconnecting, and again while it fails. */
export function useRefresh(name: string, refresh: () => Promise<unknown>): UseQueryResult<true> {
  return useQuery({
    queryKey: ['refresh', name],
    queryFn: () => refresh().then(() => true as const),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: query => query.state.status === 'error' && RETRY_MS,
  })
}
