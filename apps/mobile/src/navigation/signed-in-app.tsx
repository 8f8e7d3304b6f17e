import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'
import { useStore } from 'zustand'

import { deferred } from '@/components/ui/deferred'
import { useTheme } from '@/hooks/use-theme'
import { isOnboarded, profileStore } from '@/stores/profile-store'
import { useWorkoutStore } from '@/stores/workout-store'

import { LINKS } from './links'
import { MainStack } from './main-stack'
import { Onboarding } from './screens'

import type { ReactElement } from 'react'

const BackgroundWork = deferred(async () => (await import('./background-work')).BackgroundWork)
const TimerHost = deferred(async () => (await import('@/components/methods/timer-host')).TimerHost)

const AFTER_ONBOARDING = { index: 1, routes: [{ name: 'Home' }, { name: 'Finder' }] }
const HOME = { routes: [{ name: 'Home' }] }
const WINDOW_TITLE = { formatter: () => 'Workout Plan' }

export function SignedInApp({ startAtHome }: { startAtHome: boolean }): ReactElement {
  const { colors, isDark } = useTheme()
  const onboarded = useStore(profileStore, ({ profile }) => profile !== null && isOnboarded(profile))
  const [beganWithOnboarding] = useState(!onboarded)
  const isWorkingOut = useWorkoutStore(state => state.workout !== undefined)
  const usualStart = startAtHome ? HOME : undefined
  const base = isDark ? DarkTheme : DefaultTheme
  return (
    <>
      {onboarded
        ? (
            <NavigationContainer
              linking={LINKS}
              initialState={beganWithOnboarding ? AFTER_ONBOARDING : usualStart}
              documentTitle={WINDOW_TITLE}
              theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
            >
              <MainStack />
            </NavigationContainer>
          )
        : <Onboarding />}
      <BackgroundWork />
      {isWorkingOut && <TimerHost />}
    </>
  )
}
