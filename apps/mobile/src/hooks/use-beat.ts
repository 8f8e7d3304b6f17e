import { beatAt } from '@workout-plan/core/methods/tempo'
import { useEffect, useEffectEvent, useState } from 'react'

import { keepRunningUnderLock } from '@/lib/cues/background-audio'
import { playCue } from '@/lib/cues/play-cue'
import { workoutNow } from '@/lib/workout-clock'
import { cueSettingsStore } from '@/stores/cue-settings-store'

import type { Beat, Pace } from '@workout-plan/core/methods/tempo'

/** Plays a pace from the moment it is mounted, until its last rep or until `running` turns false. */
export function useBeat(pace: Pace, running: boolean): Beat {
  const [second, setSecond] = useState(0)
  const beat = beatAt(pace, second)
  const playing = running && beat.move !== 'done'
  const reach = useEffectEvent((reached: number) => {
    setSecond(reached)
    playCue(beatAt(pace, reached).cue ?? {}, cueSettingsStore.getState())
  })

  useEffect(() => {
    if (!playing)
      return
    const startedAt = workoutNow()
    let last = 0
    let timeout: ReturnType<typeof setTimeout> | undefined
    function pulse(): void {
      const elapsed = workoutNow() - startedAt
      clearTimeout(timeout)
      timeout = setTimeout(pulse, 1000 - elapsed % 1000)
      if (elapsed >= (last + 1) * 1000) {
        last = Math.floor(elapsed / 1000)
        reach(last)
      }
    }
    timeout = setTimeout(pulse, 1000)
    const release = keepRunningUnderLock(0, pulse)
    return () => {
      clearTimeout(timeout)
      release()
    }
  }, [playing])

  return beat
}
