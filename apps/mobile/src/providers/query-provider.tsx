import { focusManager, MutationCache, notifyManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { ApiError } from '@/api/errors'
import { connection } from '@/lib/connection'
import { reportError } from '@/lib/crash-reports'
import { showError } from '@/lib/toast'

import type { ReactElement, ReactNode } from 'react'

// The default waits for a timer, which costs every screen a frame.
notifyManager.setScheduler(callback => queueMicrotask(callback))

onlineManager.setEventListener(setOnline => connection.subscribe(({ connected }) => setOnline(connected)))

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'))
  return () => subscription.remove()
})

function showFailure(error: Error): void {
  if (error instanceof ApiError)
    return showError(error.message)
  reportError(error)
  showError('That did not work, and nothing was changed. Check that your device has free space, then try again.')
}

function createClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, ...[, , mutation]) => mutation.meta?.showsOwnError ? undefined : showFailure(error),
    }),
    defaultOptions: {
      // Stored data changes only through writes, and those reload what they touch.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always' },
    },
  })
}

/** Mounted anew for each account, so that no cached query crosses over. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(createClient)
  useEffect(() => () => client.clear(), [client])
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}
