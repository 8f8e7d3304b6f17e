import { catalogueReplySchema, newsReplySchema } from '@workout-plan/core/api/schema'
import { describe, expect, it } from 'vitest'

import { listen, MINUTE, startBackend } from '../../testing/backend'
import { PRESS, sampleArticle, sampleBundle, samplePlan, SQUAT } from '../../testing/samples'
import { installBundle, loadBundle } from './bundled'

const NOTHING = { complete: false, exercises: [], plans: [], withdrawnPlanIds: [] }

async function startWithCatalogue() {
  const backend = await startBackend()
  const member = await backend.join()
  const since = async (revision = 0) =>
    catalogueReplySchema.parse((await member.call('GET', `/catalogue?since=${revision}`)).body)
  return { ...backend, member, since, revision: (await since()).revision }
}

describe('the catalogue', () => {
  it('is whole for an app that has none, or one from another database', async () => {
    const { member, since, revision } = await startWithCatalogue()
    const whole = (await member.call('GET', '/catalogue')).body
    expect(whole).toMatchObject({ complete: true, plans: sampleBundle().plan })
    for (const unknown of [0, revision - 1, revision + 1])
      expect(await since(unknown)).toEqual(whole)
    expect((await member.call('GET', '/catalogue?since=soon')).body.message).toMatch(/^since: /)
  })

  it.each([['br, gzip', 'br'], ['gzip', 'gzip'], ['identity', null]])('answers %s with %s', async (accepted, used) => {
    const { member } = await startWithCatalogue()
    const reply = await member.call('GET', '/catalogue', undefined, { 'accept-encoding': accepted })
    expect([reply.headers.get('content-encoding'), reply.body.plans.length]).toEqual([used, 2])
  })

  it('does not change with a restart', async () => {
    const { context, since, revision, wait } = await startWithCatalogue()
    wait(MINUTE)
    await installBundle(context, sampleBundle())
    expect(await since(revision)).toEqual({ revision, ...NOTHING })
  })

  it('gives only what a new release changed, with a higher version', async () => {
    const { context, since, revision } = await startWithCatalogue()
    const plans = [samplePlan('first', { weeks: 6 }), samplePlan('second'), samplePlan('third', { version: 4 })]
    await installBundle(context, sampleBundle({ plan: plans }))
    const delta = await since(revision)
    expect(delta).toEqual({ ...NOTHING, revision: revision + 1, plans: [{ ...plans[0], version: 2 }, plans[2]] })
    expect(await since(delta.revision)).toMatchObject(NOTHING)
  })

  it('withdraws a plan and retires an exercise that a release dropped, until they return', async () => {
    const { context, since, revision } = await startWithCatalogue()
    await installBundle(context, sampleBundle({ exercise: [SQUAT], plan: [samplePlan('first')] }))
    const delta = await since(revision)
    expect(delta).toMatchObject({ plans: [], withdrawnPlanIds: ['second'], exercises: [{ ...PRESS, retired: true }] })
    await installBundle(context, sampleBundle())
    const back = await since(delta.revision)
    expect([back.plans, back.exercises, back.withdrawnPlanIds]).toEqual([[samplePlan('second')], [PRESS], []])
  })

  it('is fresh on every process', async () => {
    const { context, member, since } = await startWithCatalogue()
    member.url = await listen(context)
    await since()
    await installBundle(context, sampleBundle({ plan: [samplePlan('only')] }))
    expect((await since()).plans.map(plan => plan.id)).toEqual(['only'])
  })
})

describe('the news', () => {
  it('comes newest first, and leaves the catalogue’s revision alone', async () => {
    const { context, member, since, revision } = await startWithCatalogue()
    await member.call('GET', '/news')
    const articles = [sampleArticle('a', '2027-01-01T00:00:00Z'), sampleArticle('b', '2027-02-01T00:00:00Z')]
    await installBundle(context, sampleBundle({ article: articles }))
    expect((await member.call('GET', '/news')).body.articles).toEqual([articles[1], articles[0]])
    expect((await since()).revision).toBe(revision)
  })
})

describe('the bundled content', () => {
  it('is served in full, and installing it again changes nothing', async () => {
    const { context, member, since, url } = await startWithCatalogue()
    const bundle = await loadBundle()
    await installBundle(context, bundle)
    const { plans, exercises, revision } = await since()
    expect([plans.length, exercises.length]).toEqual([bundle.plan.length, bundle.exercise.length])
    await installBundle(context, await loadBundle())
    expect((await since()).revision).toBe(revision)

    const { articles } = newsReplySchema.parse((await member.call('GET', '/news')).body)
    expect(articles).toHaveLength(6)
    const paths = [...articles.map(article => article.imageUrl), ...exercises.flatMap(e => [e.videoUrl, e.thumbUrl])]
    for (const path of paths) {
      const { status, headers } = await fetch(url + path, { headers: { range: 'bytes=0-9' } })
      expect([path, status]).toEqual([path, 206])
      expect(headers.get('content-type')).toMatch(path.endsWith('.mp4') ? /^video\/mp4/ : /^image\//)
      expect(headers.get('cache-control')).toContain('immutable')
    }
  })
})
