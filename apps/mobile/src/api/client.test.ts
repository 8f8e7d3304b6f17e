import { catalogueReplySchema, newsReplySchema, sessionReplySchema } from '@workout-plan/core/api/schema'

import { connection } from '@/lib/connection'
import { clearTokens, readTokens, saveTokens } from '@/lib/tokens'
import { CATALOGUE, FakeServer, NEWS, SESSION } from '@/testing/fake-server'

import { onSignInRejected } from './sign-in-rejection'

// The presets have no XMLHttpRequest that reaches a socket, so axios runs on its Node transport.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs')
  Object.assign(axios.defaults, { adapter: 'http', proxy: false })
  return axios
})
jest.mock('@/config/env', () => ({ BACKEND_URL: '' }))

const OFFLINE = { code: 'offline', message: 'You\'re offline, try again later' }
const server = new FakeServer()
const returnedToWelcome = jest.fn()
let send

const get = async url => (await send({ url })).data
const refreshes = () => server.requests.filter(request => request.path === '/auth/token')

beforeAll(async () => {
  jest.requireMock('@/config/env').BACKEND_URL = (await server.start()).url
  send = jest.requireActual('./client').send
  onSignInRejected(returnedToWelcome)
})

beforeEach(async () => {
  Object.assign(server, { switches: {}, requests: [] })
  returnedToWelcome.mockClear()
  await saveTokens(server.issueTokens())
})

afterEach(() => jest.useRealTimers())
afterAll(() => server.stop())

it('gets payloads that the real schemas accept', async () => {
  expect(sessionReplySchema.parse((await send({ method: 'POST', url: '/auth/session' })).data)).toEqual(SESSION)
  expect(catalogueReplySchema.parse(await get('/catalogue?since=0'))).toEqual(CATALOGUE)
  expect(newsReplySchema.parse(await get('/news'))).toEqual(NEWS)
})

it('says so when offline, and recovers', async () => {
  server.switches.offline = true
  await expect(get('/news')).rejects.toMatchObject(OFFLINE)
  expect(connection.getState().answering).toBe(false)
  server.switches.offline = false
  expect(await get('/news')).toEqual(NEWS)
  expect(connection.getState().answering).toBe(true)
})

it('gives a slow call up after 15 seconds, and signs nobody out', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  server.switches.delayMs = 60_000
  const failed = jest.fn()
  const call = get('/news').catch(failed)
  await server.nextRequest()
  await jest.advanceTimersByTimeAsync(14_999)
  expect(failed).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  await call
  expect(failed).toHaveBeenCalledWith(expect.objectContaining(OFFLINE))
  expect(returnedToWelcome).not.toHaveBeenCalled()
})

it('shares one refresh among calls whose token expired, and keeps the new tokens', async () => {
  const stale = await readTokens()
  server.issueTokens()
  server.switches.delayMs = 20
  expect(await Promise.all(['/news', '/catalogue', '/news'].map(get))).toEqual([NEWS, CATALOGUE, NEWS])
  expect(refreshes().map(request => Object.fromEntries(new URLSearchParams(request.body))))
    .toEqual([{ grant_type: 'refresh_token', refresh_token: stale.refresh_token, client_id: 'workout-plan-app' }])
  await get('/news')
  expect(refreshes()).toHaveLength(1)
})

it.each([
  ['the refresh is rejected', { unauthorised: true, rejectRefresh: true }],
  ['the new token is refused too', { unauthorised: true }],
])('returns to Welcome after one refresh when %s', async (_case, switches) => {
  server.switches = switches
  await expect(get('/news')).rejects.toMatchObject({ code: 'signed_out' })
  expect(refreshes()).toHaveLength(1)
  expect(returnedToWelcome).toHaveBeenCalledTimes(1)
})

it.each(['/news', '/auth/token'])('signs nobody out for a 5xx from %s, and tries again later', async (failingPath) => {
  const tokens = await readTokens()
  server.issueTokens()
  server.switches = { failingPath }
  await expect(get('/news')).rejects.toMatchObject(OFFLINE)
  expect(await readTokens()).toEqual(tokens)
  server.switches = {}
  expect(await get('/news')).toEqual(NEWS)
  expect(returnedToWelcome).not.toHaveBeenCalled()
})

it('keeps no tokens from a refresh that a sign-out overtook', async () => {
  server.issueTokens()
  server.switches.delayMs = 20
  const call = get('/news').catch(error => error)
  await server.nextRequest()
  await server.nextRequest()
  await clearTokens()
  expect(await call).toMatchObject({ code: 'signed_out' })
  expect(await readTokens()).toBeUndefined()
})

it('sends the token to the backend alone', async () => {
  const other = await new FakeServer().start()
  for (const address of [`${other.url}/news`, `${other.url.replace('http:', '')}/news`])
    await expect(get(address)).rejects.toMatchObject({ code: 'not_found' })
  await other.stop()
  expect(other.requests).toEqual([])
})
