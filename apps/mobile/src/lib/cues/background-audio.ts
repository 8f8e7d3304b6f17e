import { createAudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'

import silence from '../../../assets/sounds/silence.wav'
import { reportError } from '../crash-reports'
import { mixWithMusic } from './sounds'

const PULSE_MS = 100
/** Android ends background audio after about three minutes, unless it shows on the lock screen. */
const ANDROID_GRACE_MS = 150_000

/**
 * Loops silence beside the user's music, which keeps the app running between cues under lock.
 * Android stops JavaScript's timers there, so the track's status events are passed on as a pulse.
 */
export function keepRunningUnderLock(expectedMs: number, onPulse: () => void): () => void {
  const player = createAudioPlayer(silence, { updateInterval: PULSE_MS, keepAudioSessionActive: true })
  const pulse = player.addListener('playbackStatusUpdate', onPulse)
  let stopped = false
  player.loop = true
  mixWithMusic().then(() => {
    if (stopped)
      return
    // On iOS this would take the lock screen's controls away from the music.
    if (Platform.OS === 'android' && expectedMs > ANDROID_GRACE_MS)
      player.setActiveForLockScreen(true, { title: 'Workout timer' })
    player.play()
  }).catch(reportError)
  return () => {
    stopped = true
    pulse.remove()
    player.pause()
    player.remove()
    player.release()
  }
}
