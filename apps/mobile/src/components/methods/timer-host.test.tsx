/* eslint-disable perfectionist/sort-imports -- The stand-ins have to be in place before the app is loaded. */
import { phone, setAppState, silentLoop } from '@/testing/cue-stand-ins'

import { render } from '@testing-library/react-native'
import { lift, ref, tick, timed, workoutOf } from '@workout-plan/core/testing/workouts'
import { setAudioModeAsync } from 'expo-audio'
import { useKeepAwake } from 'expo-keep-awake'
import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications'
import { Platform } from 'react-native'

import { changeCueSettings } from '@/stores/cue-settings-store'
import { signedInStore } from '@/stores/signed-in-store'
import { closeWorkout, dispatchWorkout, openWorkout, runningWorkout } from '@/stores/workout-store'

import { TimerHost } from './timer-host'

jest.mock('@/lib/toast', () => ({}))

const isAndroid = Platform.OS === 'android'
const TABATA = timed('Squat', { block: { id: 'block', method: 'tabata' } })
const START = { type: 'startRun', ref: ref('Squat') }

let host

const pass = seconds => jest.advanceTimersByTimeAsync(Math.round(seconds * 1000))
const sounds = () => phone.played.filter(cue => cue.startsWith('sound')).map(cue => cue.slice(6))
const pending = () => phone.pending.map(({ content, trigger }) => `${trigger.seconds} ${content.title}`)

async function begin(items, action) {
  openWorkout(workoutOf(items))
  host = render(<TimerHost />)
  dispatchWorkout(action)
  await pass(0)
}

async function moveTo(state) {
  setAppState(state)
  await pass(0)
}

/** The wall clock goes on while the app's timers and its steady clock stand still. */
function sleep(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000)
}

beforeAll(() => signedInStore.setState('user', true))

beforeEach(async () => {
  jest.clearAllMocks()
  changeCueSettings({ sounds: true, voice: true, vibration: true, notifications: true })
  phone.permission = { granted: true, canAskAgain: true }
  phone.played.length = 0
  await moveTo('active')
})

afterEach(() => {
  host.unmount()
  closeWorkout('w1')
})

describe('permission for notifications', () => {
  it('is asked for with the first timer and never again, and the timer works without it', async () => {
    phone.permission = { granted: false, canAskAgain: true }
    await begin([lift('Bench')], { type: 'advance' })
    expect(requestPermissionsAsync).not.toHaveBeenCalled()

    dispatchWorkout(tick('Bench'))
    await moveTo('background')
    expect(pending()).toEqual([])
    await pass(90)
    expect(sounds().at(-1)).toBe('work')
    dispatchWorkout(tick('Bench', 1))
    await pass(1)

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1)
    expect(setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(isAndroid ? ['timer'] : [])
  })
})

describe('with the app open', () => {
  it('plays a Tabata with sound, vibration and voice, logs it and keeps the screen on', async () => {
    await begin([TABATA], START)
    expect(phone.played).toEqual(['buzz heavy', 'sound work', 'say Squat. Go.'])
    await pass(240)

    const count = ['countdown', 'countdown', 'countdown']
    const rounds = Array.from({ length: 7 }, () => ['work', ...count, 'rest', ...count]).flat()
    expect(sounds()).toEqual([...rounds, 'work', ...count, 'blockEnd', 'finish'])
    expect(phone.played).toContain('say Last round.')
    expect(Object.values(runningWorkout().done).map(round => round.durationSec).join()).toBe('20,20,20,20,20,20,20,20')
    expect(useKeepAwake).toHaveBeenCalled()
    expect(silentLoop()).toBeUndefined()
  })

  it('mixes with music and sounds with the ringer muted, for every cue', async () => {
    await begin([TABATA], START)
    await pass(30)
    expect(setAudioModeAsync.mock.calls.length).toBeGreaterThanOrEqual(sounds().length)
    for (const [mode] of setAudioModeAsync.mock.calls)
      expect(mode).toEqual({ playsInSilentMode: true, interruptionMode: 'mixWithOthers', shouldPlayInBackground: true })
  })

  it.each([['sounds', 'sound'], ['voice', 'say'], ['vibration', 'buzz']])('lets %s be off', async (setting, kind) => {
    changeCueSettings({ [setting]: false })
    await begin([TABATA], START)
    expect(phone.played).toHaveLength(2)
    expect(phone.played.filter(cue => cue.startsWith(kind))).toEqual([])
  })

  it('goes on when the audio session is refused', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('In a call')).mockRejectedValueOnce(new Error('In a call'))
    await begin([TABATA], START)
    await pass(20)
    expect(sounds()).toEqual(['countdown', 'countdown', 'countdown', 'rest'])
  })

  it.each([3600, -3600])('neither skips nor repeats a phase when the clock moves by %d s', async (seconds) => {
    await begin([TABATA], START)
    await pass(10)
    jest.setSystemTime(Date.now() + seconds * 1000)
    await pass(9.9)
    expect(runningWorkout().timer.index).toBe(0)
    await pass(0.1)
    expect(runningWorkout().timer.index).toBe(1)
  })
})

describe('under lock', () => {
  it('is driven by the silent loop, which takes the lock screen on Android alone', async () => {
    await begin([TABATA], START)
    await moveTo('background')
    for (let tenth = 0; tenth < 300; tenth++) {
      sleep(0.1)
      silentLoop().listeners.forEach(listener => listener())
      await pass(0)
    }
    expect(sounds().filter(sound => sound !== 'countdown')).toEqual(['work', 'rest', 'work'])
    expect(Object.keys(runningWorkout().done)).toEqual(['Squat/0/0'])
    expect(silentLoop().setActiveForLockScreen).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
  })

  it('takes up the loop again that iOS paused, and leaves a pause on Android’s lock screen alone', async () => {
    await begin([TABATA], START)
    const loop = silentLoop()
    for (const notice of [() => loop.listeners.forEach(listener => listener()), () => moveTo('active')]) {
      loop.pause()
      await notice()
      await pass(0)
      expect(loop.playing).toBe(!isAndroid)
    }
  })

  it('notifies of the end of a rest, and cancels that on return with the right time left', async () => {
    await begin([lift('Bench')], tick('Bench'))
    await moveTo('background')
    expect(phone.pending).toEqual([{
      content: { title: 'Rest over', body: 'Next: Bench', sound: true },
      trigger: { type: 'timeInterval', seconds: 90, channelId: 'timer' },
    }])
    expect(silentLoop().setActiveForLockScreen).not.toHaveBeenCalled()

    sleep(60)
    await moveTo('active')
    expect(pending()).toEqual([])
    await pass(29.9)
    expect(runningWorkout().timer).toBeDefined()
    await pass(0.1)
    expect(runningWorkout().timer).toBeUndefined()
  })

  it('plays no burst of missed cues after a suspension', async () => {
    await begin([TABATA], START)
    await pass(5)
    await moveTo('background')
    phone.played.length = 0
    sleep(95)
    await moveTo('active')
    expect(phone.played).toEqual([])
    expect(runningWorkout()).toMatchObject({ timer: { index: 6 }, unconfirmed: { length: 3 } })
    expect(runningWorkout().done).toEqual({})
  })

  it('backs sound up at milestones only', async () => {
    await begin([TABATA], START)
    await moveTo('background')
    expect(pending()).toEqual(['230 Block done', '240 Workout complete'])
  })

  it('notifies of every phase when silenced, within the limit of iOS; Android keeps to milestones', async () => {
    changeCueSettings({ sounds: false, voice: false })
    await begin([{ ...TABATA, rounds: 50 }], START)
    await moveTo('background')
    expect(silentLoop()).toBeUndefined()
    expect(pending()).toHaveLength(isAndroid ? 2 : 60)
    expect(pending().at(-1)).toBe('1500 Workout complete')
  })

  it.each([
    ['a pause', () => dispatchWorkout({ type: 'control', control: 'pause' })],
    ['the end of the workout', () => host.update(<></>)],
  ])('cancels the notifications and lets go of the audio at %s', async (_, end) => {
    await begin([TABATA], START)
    await moveTo('background')
    expect(silentLoop()).toBeDefined()
    end()
    await pass(0)
    expect(pending()).toEqual([])
    expect(silentLoop()).toBeUndefined()
  })

  it('schedules none when they are switched off, or when the user is straight back', async () => {
    await begin([TABATA], START)
    setAppState('background')
    await moveTo('active')
    expect(pending()).toEqual([])
    changeCueSettings({ notifications: false })
    await moveTo('background')
    expect(pending()).toEqual([])
  })
})
