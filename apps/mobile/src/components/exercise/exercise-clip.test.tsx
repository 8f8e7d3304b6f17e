import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'

import { cacheClips, findCachedClip } from '@/lib/clips/clip-cache'
import { connection } from '@/lib/connection'

import { ExerciseClip } from './exercise-clip'

const mockPlayers = []

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (name, text) => jest.requireActual('node:crypto').hash(name, text),
}))

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: (source, setUp) => jest.requireActual('react').useMemo(() => {
    const player = Object.assign(new globalThis.expo.EventEmitter(), { source, status: 'loading' })
    Object.assign(player, { play: jest.fn(), pause: jest.fn() })
    setUp(player)
    mockPlayers.push(player)
    return player
  }, [source, setUp]),
}))

const urlOf = path => `http://127.0.0.1:4000${path}`
const emit = (event, value) => act(() => mockPlayers.at(-1).emit(event, value))

function show(path) {
  const client = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } })
  const clip = <ExerciseClip videoUrl={path} name="Squat" />
  return render(<QueryClientProvider client={client}>{clip}</QueryClientProvider>)
}

beforeEach(() => connection.setState({ connected: true }))
afterEach(() => jest.restoreAllMocks())

it('loops a clip silently beside the user’s music, and pauses on request', async () => {
  show('/loop.mp4')
  await screen.findByLabelText('Demonstration of Squat')
  const player = mockPlayers.at(-1)
  expect(player.source).toBe(urlOf('/loop.mp4'))
  expect(player).toMatchObject({ muted: true, loop: true, audioMixingMode: 'mixWithOthers' })
  emit('statusChange', { status: 'readyToPlay' })
  emit('playingChange', { isPlaying: true })
  fireEvent.press(screen.getByLabelText('Pause video'))
  emit('statusChange', { status: 'loading' })
  emit('statusChange', { status: 'readyToPlay' })
  expect([player.play.mock.calls.length, player.pause.mock.calls.length]).toEqual([1, 1])
})

it('plays a watched clip from the device when offline, and says so of any other', async () => {
  const watched = show('/watched.mp4')
  await screen.findByLabelText('Demonstration of Squat')
  watched.unmount()
  connection.setState({ connected: false })

  const again = show('/watched.mp4')
  await screen.findByLabelText('Demonstration of Squat')
  expect(mockPlayers.at(-1).source).toMatch(/^file:.*\/clips\/\w{64}\.mp4$/)
  again.unmount()
  show('/unseen.mp4')
  expect(await screen.findByText('Video needs a connection')).toBeTruthy()
})

it('offers another try when the stream fails', async () => {
  show('/weak-signal.mp4')
  await screen.findByLabelText('Demonstration of Squat')
  emit('statusChange', { status: 'error' })
  fireEvent.press(screen.getByLabelText('Try again'))
  expect(await screen.findByLabelText('Demonstration of Squat')).toBeTruthy()
})

it('never takes a broken download for a clip, and downloads a clip once', async () => {
  const url = urlOf('/broken.mp4')
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, target) => {
    target.write('half a clip')
    throw new Error('The connection was lost')
  })
  await cacheClips([url])
  expect(await findCachedClip(url)).toBeUndefined()

  await Promise.all([cacheClips([url]), cacheClips([url, url])])
  expect(await new File(await findCachedClip(url)).text()).toBe(`mock:${url}`)
  expect(download).toHaveBeenCalledTimes(2)
})
