import { Asset } from 'expo-asset'

import { SOUND_FILES } from './sound-files'

import type { Signal } from '@workout-plan/core/timer/cues'

const elements = new Map<number, HTMLAudioElement>()

function elementOf(file: number): HTMLAudioElement {
  const element = elements.get(file) ?? new Audio(Asset.fromModule(file).uri)
  elements.set(file, element)
  return element
}

/** A page has no audio session to set up. */
export async function mixWithMusic(): Promise<void> {}

export function loadSounds(): void {
  Object.values(SOUND_FILES).forEach(elementOf)
}

export async function playSound(signal: Signal): Promise<void> {
  const element = elementOf(SOUND_FILES[signal])
  element.currentTime = 0
  // After a reload the browser refuses sound until the page is touched, which expo-audio would leave unhandled.
  await element.play().catch(() => {})
}
