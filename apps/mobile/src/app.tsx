import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { DialogHost } from '@/components/ui/dialog-host'
import { ToastHost } from '@/components/ui/toast-host'
import { Welcome } from '@/navigation/screens'
import { SignedInApp } from '@/navigation/signed-in-app'
import { LaunchGate } from '@/providers/launch-gate'
import { QueryProvider } from '@/providers/query-provider'
import { ThemeProvider } from '@/providers/theme-provider'
import { signedInStore } from '@/stores/signed-in-store'

import type { ReactElement } from 'react'

function AccountRoot(): ReactElement {
  const userId = useStore(signedInStore)
  return (
    <QueryProvider key={userId}>
      {userId === null ? <Welcome /> : <SignedInApp userId={userId} />}
      <DialogHost />
    </QueryProvider>
  )
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <LaunchGate>
          <AccountRoot />
        </LaunchGate>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  )
}
