import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { loadAsync } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'

import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { claimWindow, keepForOffline } from '@/lib/app-window'
import { watchNetwork } from '@/lib/connection'
import { reportError } from '@/lib/crash-reports'
import { resumeSession } from '@/stores/session'

import type { ReactNode } from 'react'

const stage = createStore<'starting' | 'openElsewhere' | 'ready'>(() => 'starting')

export async function launch(): Promise<void> {
  void preventAutoHideAsync()
  watchNetwork()
  await Promise.all([
    loadAsync({ Inter_400Regular, Inter_500Medium, Inter_700Bold, ...Ionicons.font }).catch(reportError),
    claimWindow(() => stage.setState('openElsewhere', true)).then(resumeSession),
  ])
  stage.setState('ready', true)
  hide()
  keepForOffline()
}

export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const current = useStore(stage)
  if (current !== 'openElsewhere')
    return current === 'ready' && children
  return (
    <Screen title="Workout Plan">
      <EmptyState icon="browsers-outline" title="Open in another tab" hint="Close the other tab to carry on here." />
    </Screen>
  )
}
