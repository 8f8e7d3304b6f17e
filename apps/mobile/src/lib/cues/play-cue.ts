import * as Haptics from 'expo-haptics'
import * as Speech from 'expo-speech'
import { Platform } from 'react-native'

import { reportError } from '../crash-reports'
import { mayVibrate } from './may-vibrate'
import { mixWithMusic, playSound } from './sounds'

import type { Cue, Signal } from '@workout-plan/core/timer/cues'

export interface CueChannels {
  sounds: boolean
  voice: boolean
  vibration: boolean
}

const VIBRATIONS: Record<Signal, () => Promise<void>> = {
  countdown: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  work: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  rest: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  halfway: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  blockEnd: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  finish: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  lower: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
}

/** The voice queues its sentences, so one that is out of date is stopped first. */
async function say(words: string): Promise<void> {
  await Speech.stop()
  // On Android the library takes the whole tag for a language, and an unknown one gets the phone's own voice.
  Speech.speak(words, { language: Platform.OS === 'android' ? 'en' : 'en-GB' })
}

async function playAloud({ signal, words }: Cue): Promise<void> {
  if (!signal && !words)
    return
  await mixWithMusic()
  await Promise.all([signal && playSound(signal), words && say(words)])
}

/** A cue that fails, as during a phone call, never disturbs the timer. */
export function playCue({ signal, words }: Cue, { sounds, voice, vibration }: CueChannels): void {
  if (signal && vibration && mayVibrate())
    VIBRATIONS[signal]().catch(reportError)
  playAloud({ signal: sounds ? signal : undefined, words: voice ? words : undefined }).catch(reportError)
}
