import { brotliCompressSync } from 'node:zlib'

import { describe, expect, it } from 'vitest'

import * as tables from './db/schema'
import { readSettings } from './settings'
import { sweep } from './sweep'
import { DAY, folderWith, startBackend } from './testing/backend'
import { Member } from './testing/member'

const OPEN = /^\/(?:health|auth\/(?:authorize|token|sign-out|reset)|media\/)/
const SCRIPT = '_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js'

describe('the API', () => {
  it('describes its calls, and all but sign-in, health and media need a token', async () => {
    const stranger = new Member((await startBackend()).url)
    const { paths } = (await stranger.call('GET', '/openapi.json')).body
    expect(paths['/catalogue'].get.responses[200].content['application/json'].schema.properties).toHaveProperty('plans')
    const guarded = Object.keys(paths).filter(path => !OPEN.test(path))
    expect(guarded).toEqual(expect.arrayContaining(['/auth/session', '/news', '/backup', '/account']))
    for (const path of guarded) {
      for (const method of Object.keys(paths[path])) {
        const { status } = await stranger.call(method.toUpperCase(), path)
        expect([method, path, status, paths[path][method].security.length]).toEqual([method, path, 401, 1])
      }
    }
  })

  it.each([
    ['PATCH', '/profile', '{"goal":', 400],
    ['PATCH', '/profile', '['.repeat(8000) + ']'.repeat(8000), 400],
    ['PATCH', '/profile', { goal: 'x'.repeat(20_000) }, 413],
    ['POST', '/auth/token', { grant_type: 'refresh_token', client_id: 'workout-plan-app' }, 400],
    ['GET', '/%E0%A4%A', undefined, 400],
    ['GET', '/media/published/%00', undefined, 400],
    ['GET', '/media/missing.mp4', undefined, 404],
    ['POST', '/nowhere', undefined, 404],
  ])('refuses a bad %s %s with a cause', async (method, path, body, status) => {
    const reply = await (await (await startBackend()).join()).call(method, path, body)
    expect([reply.status, reply.body]).toEqual([status, { error: expect.any(String), message: expect.any(String) }])
  })

  it('lets only the configured origins call it from a browser', async () => {
    const { url } = await startBackend({ EXTRA_ORIGINS: 'http://localhost:8081' })
    const allowed = async origin => (await fetch(`${url}/backup`, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'PUT' },
    })).headers.get('access-control-allow-origin')
    expect([await allowed('http://localhost:8081'), await allowed('https://other.example')])
      .toEqual(['http://localhost:8081', null])
  })
})

describe('the browser build', () => {
  it('is served compressed, cached only where hashed, and for any page address', async () => {
    const packed = brotliCompressSync('run()')
    const files = { 'index.html': '<p>App', 'sw.js': '', [SCRIPT]: 'run()', [`${SCRIPT}.br`]: packed }
    const { url } = await startBackend({ WEB_DIR: folderWith(files) })
    const script = await fetch(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } })
    expect([await script.text(), script.headers.get('content-encoding')]).toEqual(['run()', 'br'])
    expect(script.headers.get('cache-control')).toContain('immutable')
    expect((await fetch(`${url}/sw.js`)).headers.get('cache-control')).toBe('no-cache')
    for (const path of ['/', '/signed-in?code=1', '/plans/first']) {
      const page = await fetch(url + path, { headers: { accept: 'text/html' } })
      expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([200, '<p>App', 'no-cache'])
      expect(page.headers.has('cross-origin-opener-policy')).toBe(false)
    }
    expect((await fetch(`${url}/missing.js`)).status).toBe(404)
  })
})

describe('the sweep', () => {
  it('deletes what has expired and keeps the rest', async () => {
    const { join, wait, context, db } = await startBackend()
    const [idle, active] = [await join(), await join()]
    await idle.code('signin')
    wait(100 * DAY)
    await active.refresh()
    wait(100 * DAY)
    await sweep(context)
    const { accounts, signIns, authorizationCodes, attempts } = tables
    const counts = await Promise.all([accounts, signIns, authorizationCodes, attempts].map(table => db.$count(table)))
    expect(counts).toEqual([2, 1, 0, 0])
    expect((await active.refresh()).status).toBe(200)
  })
})

describe('settings', () => {
  it('default to loopback, with no secret', () => {
    expect(readSettings({ PORT: ' ', EDITOR_TOKEN: '' }))
      .toMatchObject({ host: '127.0.0.1', port: 4000, editorToken: undefined, operatorToken: undefined })
  })

  it.each([
    ['PORT', 'http'],
    ['PUBLIC_URL', 'gym.example'],
    ['DATABASE_URL', 'mysql://localhost'],
    ['EDITOR_TOKEN', 'secret'],
    ['RATE_LIMIT_FACTOR', '0'],
  ])('name a bad %s', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name}: `)
  })
})
