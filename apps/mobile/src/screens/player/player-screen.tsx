import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'

import { IntervalView } from '@/components/methods/interval-view'
import { PlayerBar } from '@/components/player/player-bar'
import { PlayerDock } from '@/components/player/player-dock'
import { useWasLeft } from '@/components/player/use-was-left'
import { WorkoutList } from '@/components/player/workout-list'
import { deferred } from '@/components/ui/deferred'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useEndWorkout } from '@/hooks/use-end-workout'
import { useHasScene } from '@/hooks/use-scene'
import { playerViewStore, setPlayerOpen } from '@/stores/player-view-store'
import { runningWorkout, useWorkout, useWorkoutStore } from '@/stores/workout-store'

import type { Ending } from '@/hooks/use-end-workout'
import type { ScreenProps } from '@/navigation/routes'
import type { ReactElement } from 'react'

const PlayerSheets = deferred(async () => (await import('@/components/player/player-sheets')).PlayerSheets)

function OpenSheet(): ReactElement | null {
  const sheet = useStore(playerViewStore, view => view.sheet)
  return sheet ? <PlayerSheets sheet={sheet} /> : null
}

function Player({ navigation }: Pick<ScreenProps<'Player'>, 'navigation'>): ReactElement {
  const endWorkout = useEndWorkout()
  const logId = useWorkout(workout => workout.id)
  const isInterval = useHasScene()
  const isLeft = useWasLeft()
  const listOverTimer = useStore(playerViewStore, view => view.listOverTimer) ?? isLeft

  useEffect(() => {
    setPlayerOpen(true)
    return () => setPlayerOpen(false)
  }, [])

  async function end(ending: Ending): Promise<void> {
    Keyboard.dismiss()
    const outcome = await endWorkout(ending)
    if (outcome === 'saved')
      navigation.replace('WorkoutLog', { logId, fresh: true })
    else if (outcome === 'discarded')
      navigation.popTo('Home')
  }

  if (isInterval && !listOverTimer)
    return <IntervalView onMinimise={() => playerViewStore.setState({ listOverTimer: true })} />
  return (
    <Screen
      scroll={false}
      bar={<PlayerBar onMinimise={() => navigation.popTo('Home')} onFinish={() => void end('finish')} />}
      footer={<PlayerDock onEnd={ending => void end(ending)} />}
    >
      <WorkoutList onAbandon={() => void end('abandon')} />
      <OpenSheet />
    </Screen>
  )
}

export function PlayerScreen({ navigation }: ScreenProps<'Player'>): ReactElement {
  // A workout that ends here stays on the screen until its summary takes over.
  const [hadWorkout] = useState(() => runningWorkout() !== undefined)
  const id = useWorkoutStore(({ workout, ended }) => (workout ?? (hadWorkout ? ended : undefined))?.id)
  if (id !== undefined)
    return <Player key={id} navigation={navigation} />
  return (
    <Screen back>
      <EmptyState
        icon="barbell-outline"
        title="No workout is running"
        hint="Start your next session from the Plans tab."
        action={{ label: 'Go to Plans', onPress: () => navigation.popTo('Home', { screen: 'Plans' }) }}
      />
    </Screen>
  )
}
