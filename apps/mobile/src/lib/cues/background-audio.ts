import { createAudioPlayer } from 'expo-audio'
import { AppState, Platform } from 'react-native'

import silence from '../../../assets/sounds/silence.wav'
import { reportError } from '../crash-reports'
import { mixWithMusic } from './sounds'

import type { AudioPlayer } from 'expo-audio'

const PULSE_MS = 100
/** Android ends background audio after about three minutes, unless it shows on the lock screen. */
const ANDROID_GRACE_MS = 150_000

const holds = new Set<object>()
let loop: AudioPlayer | undefined

function silentLoop(): AudioPlayer {
  if (!loop) {
    loop = createAudioPlayer(silence, { updateInterval: PULSE_MS, keepAudioSessionActive: true })
    loop.loop = true
  }
  return loop
}

/** iOS pauses the loop when headphones come off, and for a call, during which it refuses to play. */
function resume(player: AudioPlayer): void {
  if (Platform.OS === 'ios' && !player.playing)
    mixWithMusic().then(() => holds.size > 0 && player.play()).catch(() => {})
}

/**
 * Loops silence beside the user's music, which keeps the app running between cues under lock.
 * Android stops JavaScript's timers there, so the track's status events are passed on as a pulse.
 */
export function keepRunningUnderLock(expectedMs: number, onPulse: () => void): () => void {
  const player = silentLoop()
  const pulse = player.addListener('playbackStatusUpdate', () => {
    onPulse()
    resume(player)
  })
  const appState = AppState.addEventListener('change', () => resume(player))
  // On iOS this would take the lock screen's controls away from the music.
  const showsOnLockScreen = Platform.OS === 'android' && expectedMs > ANDROID_GRACE_MS
  holds.add(pulse)
  mixWithMusic().then(() => {
    if (!holds.has(pulse))
      return
    if (showsOnLockScreen)
      player.setActiveForLockScreen(true, { title: 'Workout timer' })
    player.play()
  }).catch(reportError)
  return () => {
    pulse.remove()
    appState.remove()
    holds.delete(pulse)
    if (showsOnLockScreen)
      player.setActiveForLockScreen(false)
    if (holds.size === 0)
      player.pause()
  }
}
