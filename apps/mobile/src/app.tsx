import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { DialogHost } from '@/components/ui/dialog-host'
import { ToastHost } from '@/components/ui/toast-host'
import { Deletion, Welcome } from '@/navigation/screens'
import { SignedInApp } from '@/navigation/signed-in-app'
import { ErrorBoundary } from '@/providers/error-boundary'
import { LaunchGate } from '@/providers/launch-gate'
import { QueryProvider } from '@/providers/query-provider'
import { ThemeProvider } from '@/providers/theme-provider'
import { pendingDeletionStore } from '@/stores/pending-deletion-store'
import { signedInStore } from '@/stores/signed-in-store'

import type { ReactElement } from 'react'

function AccountRoot({ recovered }: { recovered: boolean }): ReactElement {
  const userId = useStore(signedInStore)
  const isDeleting = useStore(pendingDeletionStore) !== null
  const app = userId === null ? <Welcome /> : <SignedInApp startAtHome={recovered} />
  return (
    <QueryProvider key={userId}>
      {isDeleting ? <Deletion /> : app}
      <DialogHost />
    </QueryProvider>
  )
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <LaunchGate>
          <ErrorBoundary>{recovered => <AccountRoot recovered={recovered} />}</ErrorBoundary>
        </LaunchGate>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  )
}
