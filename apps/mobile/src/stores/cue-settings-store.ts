import { useStore } from 'zustand'

import { createDeviceStore } from './device-store'

import type { CueChannels } from '@/lib/cues/play-cue'

export interface CueSettings extends CueChannels {
  notifications: boolean
  getReadySec: number
}

export const cueSettingsStore = createDeviceStore<CueSettings>('cues', {
  sounds: true,
  voice: true,
  vibration: true,
  notifications: true,
  getReadySec: 0,
})

export function changeCueSettings(change: Partial<CueSettings>): void {
  cueSettingsStore.save({ ...cueSettingsStore.getState(), ...change })
}

export function useCueSettings<Value>(select: (settings: CueSettings) => Value): Value {
  return useStore(cueSettingsStore, select)
}
