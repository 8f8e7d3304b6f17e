// Importing this first replaces the clocks, and the modules that a timer's cues reach the phone through.

jest.useFakeTimers()

const mockPhone = {
  /** Sounds, words and vibrations in the order that the user would notice them. */
  played: [],
  players: [],
  pending: [],
  permission: { granted: true, canAskAgain: true },
  appStateListeners: new Set(),
}

jest.mock('../lib/cues/sound-files', () => ({
  SOUND_FILES: Object.fromEntries(Object.keys(jest.requireActual('../lib/cues/sound-files').SOUND_FILES)
    .map(signal => [signal, signal])),
}))

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer(source, options) {
    const listeners = new Set()
    const player = {
      options,
      listeners,
      playing: false,
      seekTo: async () => {},
      play: () => player.loop ? player.playing = true : mockPhone.played.push(`sound ${source}`),
      pause: () => player.playing = false,
      addListener: (_, listener) => ({ remove: listeners.add(listener).delete.bind(listeners, listener) }),
      setActiveForLockScreen: jest.fn(),
    }
    mockPhone.players.push(player)
    return player
  },
}))

jest.mock('expo-speech', () => ({
  stop: async () => {},
  speak: words => mockPhone.played.push(`say ${words}`),
}))

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async style => void mockPhone.played.push(`buzz ${style}`),
  notificationAsync: async type => void mockPhone.played.push(`buzz ${type}`),
}))

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => mockPhone.permission),
  setNotificationChannelAsync: jest.fn(async () => {}),
  scheduleNotificationAsync: async request => void mockPhone.pending.push(request),
  cancelAllScheduledNotificationsAsync: async () => void mockPhone.pending.splice(0),
  dismissAllNotificationsAsync: async () => {},
}))

jest.requireActual('react-native').AppState.addEventListener = (_, listener) => {
  mockPhone.appStateListeners.add(listener)
  return { remove: () => mockPhone.appStateListeners.delete(listener) }
}

export const phone = mockPhone

export function setAppState(state) {
  mockPhone.appStateListeners.forEach(listener => listener(state))
}

export function silentLoop() {
  return mockPhone.players.find(player => player.playing)
}
