// Renders the whole app against the fake server. Only the native halves of the libraries are stood in for.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure'
import { AppState, Linking, Platform } from 'react-native'

import { FakeServer } from './fake-server'

const { setAppState } = jest.requireActual('./cue-stand-ins')
jest.useRealTimers()
// Queries and stores update the screen by themselves here, as they do on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false
configure({ asyncUtilTimeout: 30_000 })
jest.setTimeout(600_000)

jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs')
  Object.assign(axios.defaults, { adapter: 'http', proxy: false })
  return axios
})

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_, text, options) => crypto.hash('sha256', text, options?.encoding ?? 'hex'),
  }
})

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}))

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}))

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: jest.fn().mockReturnValue(new globalThis.expo.EventEmitter()),
}))

jest.mock('@react-native-community/datetimepicker', () => ({}))

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

// Metro bundles these from their source. Babel cannot make sound worklets of their CommonJS builds.
jest.mock('react-native-gesture-handler', () => jest.requireActual('react-native-gesture-handler/src'))
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'))
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'))
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => jest.requireActual('./list-measures'))

const linkListeners = new Set<(event: { url: string }) => void>()
const deliverLink = (url: string) => act(() => linkListeners.forEach(listener => listener({ url })))

export const openLink = (path: string) => deliverLink(`workoutplan://${path}`)

const mockBrowser = {
  /** The addresses that were opened. */
  opened: [] as URL[],
  /** False for a user who closes the page. */
  signsIn: true,
  visit(address: string) {
    const page = new URL(address)
    mockBrowser.opened.push(page)
    const query = `code=a-code&state=${page.searchParams.get('state')}`
    return mockBrowser.signsIn ? `${page.searchParams.get('redirect_uri')}?${query}` : undefined
  },
  /** Android delivers the redirect as a link, and then resumes the app. */
  returnToApp(url?: string) {
    if (url)
      deliverLink(url)
    setTimeout(setAppState, 0, 'active')
  },
}

jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  async openAuthSessionAsync(address: string) {
    const url = mockBrowser.visit(address)
    return url ? { type: 'success', url } : { type: 'cancel' }
  },
  async openBrowserAsync(address: string) {
    setTimeout(mockBrowser.returnToApp, 0, mockBrowser.visit(address))
    return { type: 'opened' }
  },
}))

export const browser = mockBrowser
export const server = new FakeServer()

const complaints: string[] = []
/** The test renderer's views have no native tag. */
const NO_FAULT = /animatedRef is not initialized/

export async function launchApp() {
  process.env.EXPO_PUBLIC_API_URL = (await server.start()).url
  AppState.currentState = 'active'
  jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
    linkListeners.add(listener)
    return { remove: () => linkListeners.delete(listener) }
  })
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')))
  const { App } = jest.requireActual('@/app')
  // Compiling them on a cold cache would outlast a wait.
  const parts = { ...jest.requireActual('@/navigation/screens'), ...jest.requireActual('@/components/ui/sheet') }
  await Promise.all(Object.values(parts).map(part => part.preload()))
  await jest.requireActual('@/providers/launch-gate').launch()
  render(<App />, { unstable_validateStringsRenderedWithinText: true })
}

export async function quitApp() {
  screen.unmount()
  await server.stop()
}

/** Tests build on each other, so after one failure the rest need not wait. */
function giveUp(error: Error): Error {
  configure({ asyncUtilTimeout: 2000 })
  const shown = screen.queryAllByText(/./).map(text => text.children).join(' | ')
  return new Error([error.message, `On screen: ${shown}`, ...complaints].join('\n'))
}

export function until<Result>(check: () => Result): Promise<Result> {
  return waitFor(check, { onTimeout: giveUp, interval: 100 })
}

/** The topmost one with this name, once it is enabled. */
export function control(label: string | RegExp) {
  return until(() => {
    const found = screen.queryAllByLabelText(label).at(-1)
    if (!found || found.props.accessibilityState?.disabled)
      throw new Error(`No enabled control is named ${label}`)
    return found
  })
}

export async function press(...labels: (string | RegExp)[]) {
  for (const label of labels)
    fireEvent.press(await control(label))
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await control(label), text)
}

export async function slide(label: string, selectedSegmentIndex: number) {
  const [segments] = (await control(label)).findAll(node => node.props.values && node.props.onChange)
  act(() => segments.props.onChange({ nativeEvent: { selectedSegmentIndex } }))
}

/** Android's back button on a sheet, or VoiceOver's escape gesture. */
export function dismissLayer() {
  const handler = Platform.OS === 'ios' ? 'onAccessibilityEscape' : 'onRequestClose'
  const layers = screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && node.props[handler])
  act(() => void layers.at(-1)!.props[handler]())
}

/** VoiceOver reads an accessible view as one element, and reaches no control inside it. */
function buriedControls(node, buried = false): string[] {
  if (typeof node === 'string')
    return []
  const { accessible, accessibilityLabel, onClick } = node.props
  const isHost = typeof node.type === 'string'
  const isControl = isHost && accessible && (onClick || node.type === 'TextInput')
  return [
    ...buried && isControl ? [accessibilityLabel ?? node.props['aria-label']] : [],
    ...node.children.flatMap(child => buriedControls(child, buried || (isHost && accessible))),
  ]
}

/** Waits for the text, then checks the screen that shows it. */
export async function see(text: string | RegExp) {
  await until(() => expect(screen.queryAllByText(text)).not.toHaveLength(0))
  expect(complaints.splice(0).filter(words => !NO_FAULT.test(words))).toEqual([])
  expect(buriedControls(screen.UNSAFE_root)).toEqual([])
}
