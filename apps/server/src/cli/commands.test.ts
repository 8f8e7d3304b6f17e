import { Buffer } from 'node:buffer'
import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { mediaFiles } from '../db/schema'
import { installBundle, loadBundle } from '../modules/content/bundled'
import { sweep } from '../sweep'
import { DAY, folderWith, listen, STAFF, startBackend } from '../testing/backend'
import { PRESS, sampleBundle, samplePlan, SQUAT } from '../testing/samples'
import { runCommand } from './commands'

const fixture = name => readFileSync(new URL(`../../fixtures/${name}`, import.meta.url))
const [VIDEO, PICTURE] = [fixture('h264.mp4'), fixture('picture.png')]
const ARTICLE = '---\ntitle: Café hours\ndate: 2027-02-01\nimage: cup.png\n---\n\nOpen late.\n\n![A cup](cup.png)\n'
const PLAN = `title: Short and sweet
description: One lift.
goal: build_muscle
level: beginner
method: classic
weeks: 4
sessions:
  - name: Legs
    items:
      - { exerciseId: ${SQUAT.id}, sets: 3, reps: 10, restSec: 90 }
`

/** A playable video of several stored chunks: the filler is a box that players skip. */
function longVideo() {
  const filler = randomBytes(700_000)
  filler.writeUInt32BE(filler.length)
  filler.write('free', 4)
  return Buffer.concat([VIDEO, filler])
}

async function startAsEditor() {
  const backend = await startBackend()
  const member = await backend.join()
  const log = vi.spyOn(console, 'log').mockImplementation(() => {})
  onTestFinished(() => log.mockRestore())
  const run = async (args, env = STAFF) => {
    log.mockClear()
    await runCommand([...args, '--url', backend.url], env)
    return log.mock.calls.join('\n')
  }
  const { revision } = (await member.call('GET', '/catalogue')).body
  return {
    ...backend,
    member,
    run,
    publish: (files, ...flags) => run(['publish', folderWith(files), ...flags]),
    changes: async () => (await member.call('GET', `/catalogue?since=${revision}`)).body,
    news: async () => (await member.call('GET', '/news')).body.articles,
  }
}

describe('publish', () => {
  it('brings a plan, a change, a video and an article to the app, showing progress', async () => {
    const { publish, changes, news, url } = await startAsEditor()
    const output = await publish({
      'plans/short.yaml': PLAN,
      'plans/first.json': '{ "title": "Leg day, revised" }',
      [`exercises/${SQUAT.id}.mp4`]: VIDEO,
      'articles/cafe.md': ARTICLE,
      'articles/cup.png': PICTURE,
    })
    expect(output).toMatch(/changed +plans\/first\n +new +plans\/short\n.*Advice: .*Uploading 2 of 2.*Published/s)
    const { plans, exercises } = await changes()
    expect(plans[0]).toEqual(samplePlan('first', { title: 'Leg day, revised', version: 2 }))
    expect(plans[1]).toMatchObject({ id: 'short', version: 1, daysPerWeek: 1, isFree: false })
    expect(exercises).toEqual([{ ...SQUAT, videoUrl: expect.stringMatching(/^\/media\/published\/\w+\.mp4$/) }])
    const [article] = await news()
    expect(article).toMatchObject({ title: 'Café hours', body: `Open late.\n\n![A cup](${article.imageUrl})` })
    expect(Buffer.from(await (await fetch(url + article.imageUrl)).arrayBuffer())).toEqual(PICTURE)
  })

  it('takes a new exercise and a plan that uses it together', async () => {
    const { publish, changes } = await startAsEditor()
    const { id: _id, videoUrl: _video, thumbUrl: _thumb, ...facts } = SQUAT
    const files = { 'exercises/sled.json': JSON.stringify(facts), 'plans/short.yaml': PLAN.replace(SQUAT.id, 'sled') }
    await expect(publish(files)).rejects.toThrow('exercises/sled.json: videoUrl: Add a video')
    await publish({ ...files, 'exercises/sled.mp4': VIDEO, 'exercises/sled.png': PICTURE })
    expect(await changes()).toMatchObject({ exercises: [{ id: 'sled' }], plans: [{ id: 'short' }] })
  })

  it('reads files the same however they were saved or typed', async () => {
    const { publish } = await startAsEditor()
    await publish({ 'plans/short-plan.yaml': PLAN, 'articles/cafe.md': ARTICLE, 'articles/cup.png': PICTURE })
    const typed = PLAN.replace('build_muscle', 'Build muscle').replace('90', '"90"')
    const asWindows = text => `\uFEFF${text.normalize('NFD').replaceAll('\n', '\r\n')}`
    const output = await publish({
      'Plans/Short Plan.YML': asWindows(`${typed}phases:\n`),
      'articles/cafe.md': asWindows(ARTICLE.replace('title', 'Title')),
      'articles/cup.png': PICTURE,
      'Plans/Thumbs.db': '',
      '.DS_Store': '',
    })
    expect(output.match(/unchanged/g)).toHaveLength(2)
  })

  it.each([
    [{ 'plans/bad.yaml': PLAN.replace('sets: 3', 'sets: 30') }, 'plans/bad.yaml: sessions[0].items[0].sets: Sets must'],
    [{ 'plans/bad.yaml': PLAN.replace('restSec', 'rest') }, 'sessions[0].items[0].rest: There is no such field'],
    [{ 'plans/bad.yaml': PLAN.replace(SQUAT.id, 'nope') }, 'sessions[0].items[0].exerciseId: “nope” is unknown'],
    [{ 'plans/bad.yaml': `${PLAN}daysPerWeek: 3` }, 'daysPerWeek: It must equal'],
    [{ 'plans/bad.yaml': `${PLAN}id: first` }, 'id: The file’s name'],
    [{ 'plans/bad.yaml': `${PLAN}phases: [{ fromWeek: 9, label: Late }]` }, 'phases[0].fromWeek'],
    [{ 'plans/bad.yaml': `${PLAN}weeks: 5` }, 'plans/bad.yaml: Map keys must be unique at line 11'],
    [{ 'plans/first.yaml': 'title: Legs: part two' }, 'put text with a colon in quotes'],
    [{ 'plans/bad.yaml': 'title: Half a plan' }, 'description: Missing'],
    [{ 'plans/bad.yaml': Buffer.from('title: Café', 'latin1') }, 'Save the file as UTF-8'],
    [{ 'plans/good.json': '{}' }, 'plans/good.json already gives this'],
    [{ 'plan/bad.yaml': PLAN }, 'plan: The folder holds only'],
    [{ 'exercises/sqaut.mp4': VIDEO }, 'exercises/sqaut.mp4: No exercise has the id'],
    [{ 'exercises/a.mp4': VIDEO.subarray(0, -100) }, 'exercises/a.mp4: The video is cut short'],
    [{ 'exercises/a.mp4': fixture('mpeg4.mp4') }, 'not H.264'],
    [{ 'exercises/a.mp4': PICTURE }, 'not an MP4'],
    [{ 'exercises/a.png': Buffer.alloc(6_000_000) }, 'at most 5 MB'],
    [{ 'articles/a.md': ARTICLE }, 'articles/a.md: image: The folder has no cup.png'],
    [{ 'articles/a.md': ARTICLE.replace('2027-02-01', '01/02/2027') }, 'date: Write it as'],
    [{ 'withdraw.yaml': 'plans: [nope]' }, 'withdraw.yaml: plans: “nope” is unknown'],
    [{ 'withdraw.yaml': 'plans: [good]' }, 'also published by plans/good.yaml'],
    [{ 'withdraw.yaml': `exercises: [${SQUAT.id}]` }, 'is withdrawn'],
  ])('publishes nothing and names the fault (%#)', async (files, fault) => {
    const { publish, changes, db } = await startAsEditor()
    await expect(publish({ 'plans/good.yaml': PLAN, [`exercises/${PRESS.id}.mp4`]: VIDEO, ...files }))
      .rejects
      .toThrow(fault)
    expect(await changes()).toMatchObject({ plans: [], exercises: [] })
    expect(await db.$count(mediaFiles)).toBe(0)
  })

  it('takes the manual’s examples', async () => {
    const { publish, context } = await startAsEditor()
    await installBundle(context, await loadBundle())
    const manual = readFileSync(new URL('../../../../docs/publishing.md', import.meta.url), 'utf8')
    const [plan, article] = [...manual.matchAll(/```(?:yaml|markdown)\n(.*?)```/gs)].map(([, text]) => text)
    const pictures = { 'articles/racks.jpg': PICTURE, 'articles/corner.jpg': PICTURE }
    expect(await publish({ 'plans/a.yaml': plan, 'articles/a.md': article, ...pictures })).toContain('Published')
  })

  it('only checks with --check', async () => {
    const { publish, changes } = await startAsEditor()
    expect(await publish({ 'plans/short.yaml': PLAN }, '--check')).toContain('Nothing was published')
    expect((await changes()).plans).toEqual([])
  })

  it('withdraws for good, until the item is published again', async () => {
    const { publish, changes, news, context, run } = await startAsEditor()
    await publish({ 'withdraw.yaml': `plans: [first]\nexercises: [${PRESS.id}]\narticles: [rest]` })
    await installBundle(context, sampleBundle())
    expect(await changes()).toMatchObject({ withdrawnPlanIds: ['first'], exercises: [{ ...PRESS, retired: true }] })
    expect(await news()).toEqual([])
    expect(await run(['list'])).toContain('plans/first\tLeg day\t(withdrawn)')
    await publish({ 'plans/first.yaml': '', [`exercises/${PRESS.id}.yaml`]: '' })
    const { plans, exercises } = await changes()
    expect([plans, exercises]).toEqual([[samplePlan('first')], [PRESS]])
  })

  it('outlasts a new release, whose other changes arrive', async () => {
    const { publish, changes, context } = await startAsEditor()
    await publish({ 'plans/first.yaml': 'title: Mine', 'plans/short.yaml': PLAN, [`exercises/${SQUAT.id}.mp4`]: VIDEO })
    const edited = await changes()
    await installBundle(context, sampleBundle({
      plan: [samplePlan('first', { weeks: 8 }), samplePlan('second', { weeks: 8 })],
      exercise: [{ ...SQUAT, cues: ['A better cue'], videoUrl: '/media/exercises/redrawn.mp4' }, PRESS],
    }))
    const { plans, exercises } = await changes()
    expect(plans).toEqual([edited.plans[0], samplePlan('second', { weeks: 8, version: 2 }), edited.plans[1]])
    expect(exercises).toEqual([{ ...edited.exercises[0], cues: ['A better cue'] }])
  })

  it('needs the editor’s credential', async () => {
    const { run, member } = await startAsEditor()
    const args = ['publish', folderWith({ 'plans/short.yaml': PLAN })]
    await expect(run(args, {})).rejects.toThrow('Set EDITOR_TOKEN')
    for (const token of [member.tokens.access_token, STAFF.OPERATOR_TOKEN])
      await expect(run(args, { EDITOR_TOKEN: token })).rejects.toThrow('not the backend’s EDITOR_TOKEN')
  })
})

describe('a published video', () => {
  it('is served in ranges by any process', async () => {
    const { publish, changes, context } = await startAsEditor()
    const video = longVideo()
    await publish({ [`exercises/${SQUAT.id}.mp4`]: video })
    const address = await listen(context) + (await changes()).exercises[0].videoUrl
    const get = async (range) => {
      const reply = await fetch(address, { headers: range ? { range } : {} })
      return { status: reply.status, bytes: Buffer.from(await reply.arrayBuffer()) }
    }
    for (const [range, status, start, end] of [
      [undefined, 200],
      ['bytes=0-1', 206, 0, 2],
      ['bytes=262143-524288', 206, 262_143, 524_289],
      ['bytes=600000-', 206, 600_000],
      ['bytes=-10', 206, -10],
      ['bytes=0-1,50-60', 200],
    ]) {
      const reply = await get(range)
      expect([range, reply.status, reply.bytes.equals(video.subarray(start, end))]).toEqual([range, status, true])
    }
    expect((await get('bytes=9000000-')).status).toBe(416)
    expect(Object.fromEntries((await fetch(address, { method: 'HEAD' })).headers))
      .toMatchObject({ 'content-type': 'video/mp4', 'content-length': String(video.length), 'accept-ranges': 'bytes' })
  })

  it('is swept away once it is replaced, unlike what is in use', async () => {
    const { publish, changes, news, context, wait, url } = await startAsEditor()
    const addresses = []
    for (const video of [longVideo(), VIDEO]) {
      await publish({ [`exercises/${SQUAT.id}.mp4`]: video, 'articles/a.md': ARTICLE, 'articles/cup.png': PICTURE })
      addresses.push((await changes()).exercises[0].videoUrl)
    }
    addresses.push((await news())[0].imageUrl)
    wait(8 * DAY)
    await sweep(context)
    expect(await Promise.all(addresses.map(async path => (await fetch(url + path)).status))).toEqual([404, 200, 200])
  })
})

describe('the other commands', () => {
  it('pull writes files that publish as they are, and overwrites none', async () => {
    const { run } = await startAsEditor()
    const folder = folderWith()
    await run(['pull', folder, 'plans/first', `exercises/${SQUAT.id}`, 'articles/rest'])
    expect(readFileSync(join(folder, 'plans/first.yaml'), 'utf8')).toContain('title: Leg day')
    expect((await run(['publish', folder])).match(/unchanged/g)).toHaveLength(3)
    await expect(run(['pull', folder, 'plans/first'])).rejects.toThrow('already there')
  })

  it('reset-password prints a link that opens', async () => {
    const { run, member } = await startAsEditor()
    const link = (await run(['reset-password', member.email])).split('\n').at(-1)
    expect(await (await fetch(link)).text()).toContain('Choose a new password')
  })

  it('explain a wrong call', async () => {
    await expect(runCommand(['pubish'], {})).rejects.toThrow(/no command pubish.*Usage/s)
    await expect(runCommand(['publish'], {})).rejects.toThrow('Wrong arguments for publish')
  })
})
