import { useEffect } from 'react'
import { AppState } from 'react-native'

import { currentStanding, entitlementStore, noteTime } from '@/stores/entitlement-store'
import { checkSession } from '@/stores/session'

import { useRefresh } from './queries/use-refresh'

const TICK_MS = 10_000

function tick(): void {
  try {
    noteTime()
  }
  catch {
    // With the disk full the time is not stored, but screens must still read the tier again.
    entitlementStore.setState(state => state && { ...state }, true)
  }
}

/** Runs the check in the background, and lets an expiry take effect while the app is open. */
export function useTierWatch(): void {
  const { refetch } = useRefresh('session', checkSession)
  useEffect(() => {
    let wasStale = true
    function watch(): void {
      tick()
      const { needsCheck } = currentStanding()
      if (needsCheck && !wasStale)
        void refetch()
      wasStale = needsCheck
    }
    watch()
    const interval = setInterval(watch, TICK_MS)
    const appState = AppState.addEventListener('change', watch)
    return () => {
      clearInterval(interval)
      appState.remove()
    }
  }, [refetch])
}
