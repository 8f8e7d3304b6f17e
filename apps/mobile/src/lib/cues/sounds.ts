import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import { SOUND_FILES } from './sound-files'

import type { Signal } from '@workout-plan/core/timer/cues'
import type { AudioPlayer } from 'expo-audio'

const players = new Map<number, AudioPlayer>()

function playerOf(file: number): AudioPlayer {
  // Otherwise iOS closes the audio session after each sound, and cuts off the voice that shares it.
  const player = players.get(file) ?? createAudioPlayer(file, { keepAudioSessionActive: true })
  players.set(file, player)
  return player
}

/** Heard with the ringer muted and over music. Needed before every cue, because a video rewrites the shared session. */
export function mixWithMusic(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers', shouldPlayInBackground: true })
}

export function loadSounds(): void {
  Object.values(SOUND_FILES).forEach(playerOf)
}

export async function playSound(signal: Signal): Promise<void> {
  const player = playerOf(SOUND_FILES[signal])
  await player.seekTo(0)
  player.play()
}
