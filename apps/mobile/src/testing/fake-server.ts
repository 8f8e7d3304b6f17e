import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'

import type { CatalogueReply, NewsReply, SessionReply } from '@workout-plan/core/api/schema'
import type { IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'

export const SESSION: SessionReply = {
  profile: {
    userId: 'user-1',
    email: 'member@example.com',
    goal: 'fitness',
    level: 'beginner',
    daysPerWeek: 1,
    unit: 'kg',
    createdAt: '2027-01-04T10:00:00.000Z',
  },
  entitlement: { tier: 'trial', trialEndsAt: '2027-01-11T10:00:00.000Z', lastCheckedAt: '2027-01-04T10:00:00.000Z' },
}

export const CATALOGUE: CatalogueReply = {
  revision: 1,
  complete: true,
  withdrawnPlanIds: [],
  exercises: [{
    id: 'squat',
    name: 'Squat',
    aliases: [],
    muscleGroup: 'quads',
    secondaryMuscles: ['glutes'],
    equipment: 'bodyweight',
    needs: [],
    pattern: 'squat',
    compound: true,
    minLevel: 'beginner',
    highImpact: false,
    intervalSafe: true,
    perSide: false,
    timed: false,
    loadsSpine: false,
    loadKind: 'bodyweight',
    videoUrl: '/media/exercises/squat.mp4',
    thumbUrl: '/media/exercises/squat.webp',
    cues: ['Keep your heels down.'],
  }],
  plans: [{
    id: 'first-steps',
    title: 'First steps',
    description: 'One movement, once a week.',
    goal: 'fitness',
    level: 'beginner',
    method: 'classic',
    weeks: 4,
    daysPerWeek: 1,
    isFree: true,
    phases: [],
    version: 1,
    sessions: [{
      id: 'legs',
      name: 'Legs',
      order: 0,
      kind: 'strength',
      items: [{ id: 'squats', exerciseId: 'squat', order: 0, role: 'main', sets: 3, reps: 10, restSec: 60 }],
    }],
  }],
}

export const NEWS: NewsReply = {
  articles: [{
    id: 'rest',
    title: 'Rest between sets',
    imageUrl: '/media/news/rest.webp',
    publishedAt: '2027-01-01T12:00:00.000Z',
    body: 'Wait until your breathing has **settled**.',
  }],
}

const PAYLOADS = { 'POST /auth/session': SESSION, 'GET /catalogue': CATALOGUE, 'GET /news': NEWS }

export interface Switches {
  delayMs?: number
  /** Drops each connection without an answer. */
  offline?: boolean
  /** Answers 401 to every call, whatever its token. */
  unauthorised?: boolean
  /** Answers a refresh as a backend does that has ended the sign-in. */
  rejectRefresh?: boolean
  /** Answers 503 on this path. */
  failingPath?: string
}

/** Fixed payloads on loopback. Only the access token that it issued last is accepted. */
export class FakeServer {
  url = ''
  switches: Switches = {}
  requests: { path: string, authorization?: string, body: string }[] = []
  private issued = 0

  private readonly server = createServer(async (request, response) => {
    const path = request.url!.split('?')[0]!
    this.requests.push({ path, authorization: request.headers.authorization, body: await text(request) })
    if (this.switches.offline)
      return response.destroy()
    const [status, body] = this.answer(request, path)
    const send = () => response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))
    if (!this.switches.delayMs)
      return send()
    const timer = setTimeout(send, this.switches.delayMs)
    response.on('close', () => clearTimeout(timer))
  })

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening')
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`
    return this
  }

  async stop() {
    this.server.closeAllConnections()
    await once(this.server.close(), 'close')
  }

  nextRequest() {
    return once(this.server, 'request')
  }

  /** Also makes the previous access token expire. */
  issueTokens() {
    this.issued++
    return { access_token: `access-${this.issued}`, refresh_token: `refresh-${this.issued}` }
  }

  private answer({ method, headers }: IncomingMessage, path: string): [number, object] {
    const refusal = (error: string) => ({ error, message: `Refused: ${error}` })
    if (path === this.switches.failingPath)
      return [503, refusal('server_error')]
    if (path === '/auth/token') {
      return this.switches.rejectRefresh
        ? [400, refusal('invalid_grant')]
        : [200, { ...this.issueTokens(), token_type: 'Bearer', expires_in: 900 }]
    }
    if (this.switches.unauthorised || headers.authorization !== `Bearer access-${this.issued}`)
      return [401, refusal('invalid_token')]
    const payload = PAYLOADS[`${method} ${path}`]
    return payload ? [200, payload] : [404, refusal('not_found')]
  }
}
