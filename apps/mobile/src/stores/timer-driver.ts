import { alertsAhead } from '@workout-plan/core/timer/alerts'
import { cueAt, nextWakeAt } from '@workout-plan/core/timer/cues'
import { isIntervalRun, readTimer } from '@workout-plan/core/timer/reading'
import { advanceTimer, isFinished, phaseEndsAt } from '@workout-plan/core/timer/timer'
import { scriptOfWorkout } from '@workout-plan/core/workout/timer-script'
import { AppState, Platform } from 'react-native'

import { reportError } from '@/lib/crash-reports'
import { keepRunningUnderLock } from '@/lib/cues/background-audio'
import { playCue } from '@/lib/cues/play-cue'
import { loadSounds } from '@/lib/cues/sounds'
import { askForNotifications, setTimerNotifications } from '@/lib/cues/timer-notifications'
import { workoutNow } from '@/lib/workout-clock'

import { cueSettingsStore } from './cue-settings-store'
import { createDeviceStore } from './device-store'
import { showFinishedRun } from './finished-run-store'
import { dispatchWorkout, onWorkoutShown, runningWorkout } from './workout-store'

import type { Alert } from '@workout-plan/core/timer/alerts'
import type { Timer } from '@workout-plan/core/timer/timer'

/** Android lets an app ask again after a refusal. The question would then cover the start of every timer. */
const askedForNotifications = createDeviceStore('asked-for-notifications', false)

function isAudible(): boolean {
  const { sounds, voice } = cueSettingsStore.getState()
  return sounds || voice
}

function tickingTimer(): Timer | undefined {
  const timer = runningWorkout()?.timer
  return timer?.paused ? undefined : timer
}

/** Where sound carries the cues under lock, notifications only back it up. Android can't deliver one for each phase. */
function alertsForAbsence(): Alert[] {
  const workout = runningWorkout()
  if (!workout?.timer || !cueSettingsStore.getState().notifications)
    return []
  const detail = Platform.OS === 'ios' && !isAudible() ? 'everyPhase' : 'milestones'
  return alertsAhead(workout.timer, workoutNow(), scriptOfWorkout(workout), detail)
}

function askOnce(): void {
  if (cueSettingsStore.getState().notifications && !askedForNotifications.getState())
    askForNotifications().then(() => askedForNotifications.save(true)).catch(reportError)
}

/** Plays the cue that is due, ends the phase that is over, and sleeps until the next of either. */
function createPulse(): { pulse: () => void, stop: () => void } {
  let timeout: ReturnType<typeof setTimeout> | undefined
  let lastPlayed: string | undefined

  function pulse(): void {
    clearTimeout(timeout)
    const workout = runningWorkout()
    const timer = workout?.timer
    if (!timer)
      return
    const now = workoutNow()
    const script = scriptOfWorkout(workout)
    const cue = cueAt(timer, now, script)
    if (cue && JSON.stringify(cue) !== lastPlayed) {
      lastPlayed = JSON.stringify(cue)
      playCue(cue, cueSettingsStore.getState())
    }
    const advanced = advanceTimer(timer, now).timer
    if (cue && isFinished(advanced) && isIntervalRun(timer))
      showFinishedRun(timer)
    if (advanced !== timer)
      dispatchWorkout({ type: 'advance' })
    else if (phaseEndsAt(timer) < Infinity)
      timeout = setTimeout(pulse, nextWakeAt(timer, now, script) - now)
  }

  return { pulse, stop: () => clearTimeout(timeout) }
}

/** Runs the workout's timer whichever screen shows, and under lock, until the returned function is called. */
export function driveTimer(): () => void {
  const { pulse, stop } = createPulse()
  let audio: { run: Timer['steps'], release: () => void } | undefined
  let wasTicking = false

  function holdAudio(timer: Timer | undefined): void {
    const heard = isAudible() ? timer : undefined
    if (heard?.steps === audio?.run)
      return
    audio?.release()
    audio = heard && {
      run: heard.steps,
      release: keepRunningUnderLock(readTimer(heard, workoutNow())?.totalLeftMs ?? 0, pulse),
    }
  }

  function follow(): void {
    const timer = tickingTimer()
    if (timer && !wasTicking)
      askOnce()
    // A run that ends by itself keeps its last notification, which is due at this moment.
    if (wasTicking && runningWorkout()?.timer?.paused)
      setTimerNotifications([])
    wasTicking = timer !== undefined
    holdAudio(timer)
    pulse()
  }

  loadSounds()
  setTimerNotifications([])
  const unsubscribes = [onWorkoutShown(follow), cueSettingsStore.subscribe(follow)]
  const appState = AppState.addEventListener('change', (state) => {
    follow()
    setTimerNotifications(state === 'active' ? [] : alertsForAbsence())
  })
  follow()

  return () => {
    unsubscribes.forEach(unsubscribe => unsubscribe())
    appState.remove()
    stop()
    holdAudio(undefined)
    setTimerNotifications([])
  }
}
