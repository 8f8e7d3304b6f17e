import { execFile } from 'node:child_process'
import { copyFile, mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { buildCatalogue } from '@workout-plan/content/catalogue'

import { openTab } from './support/app'
import { startBackend } from './support/backend'
import { savePlan } from './support/editor'
import { test as base, expect } from './support/test'

const EDITOR_TOKEN = 'editor-token-for-browser-tests'
const FIXTURES = 'apps/server/fixtures'
const FILMED_WIDTH = 160

// A backend of its own keeps what is published here from the other tests.
const test = base.extend({
  async baseURL({ baseURL: _shared }, use) {
    const backend = await startBackend({ EDITOR_TOKEN })
    await use(backend.url)
    await backend.stop()
  },
})

async function publish(url: string, files: Record<string, string | { fixture: string }>) {
  const folder = test.info().outputPath(crypto.randomUUID())
  for (const [name, content] of Object.entries(files)) {
    const path = join(folder, name)
    await mkdir(join(path, '..'), { recursive: true })
    await (typeof content === 'string' ? writeFile(path, content) : copyFile(join(FIXTURES, content.fixture), path))
  }
  const args = ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'publish', folder, '--url', url]
  const { stdout } = await promisify(execFile)(process.execPath, args, { env: { EDITOR_TOKEN } })
  expect(stdout).toContain('Published.')
}

test('a changed plan, a video and an article reach the app; the active plan and a copy stay', {
  tag: '@content',
}, async ({ page, baseURL, user: _user }) => {
  const plan = buildCatalogue().plans.find(({ id }) => id === 'first-muscle')!
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  const firstSession = button(new RegExp(`^${plan.sessions[0]!.name},`))
  const startFirstSession = button(`Start ${plan.sessions[0]!.name}`)

  await page.goto(`/plans/${plan.id}`)
  await button('Copy & edit').click()
  await page.getByLabel('Plan name').fill('My version')
  await savePlan(page)
  await page.goto(`/plans/${plan.id}`)
  await button('Activate').click()
  await expect(page.getByTestId('active-plan-name')).toHaveText(plan.title)

  const items = [{ exerciseId: 'back-squat', sets: 5, reps: 5, restSec: 180 }]
  await publish(baseURL!, {
    [`plans/${plan.id}.json`]: JSON.stringify({ title: 'Second edition', sessions: [{ name: 'Only squats', items }] }),
    'exercises/back-squat.mp4': { fixture: 'h264.mp4' },
    'exercises/back-squat.png': { fixture: 'picture.png' },
    'articles/racks.md': '---\ntitle: New racks\nimage: racks.png\n---\nFour **more**.\n\n![The corner](racks.png)',
    'articles/racks.png': { fixture: 'picture.png' },
  })

  await test.step('the catalogue has the new plan, by way of since=', async () => {
    const refresh = page.waitForResponse(/\/catalogue\?since=[1-9]/)
    await page.goto('/find')
    expect(await (await refresh).json()).toMatchObject({ complete: false, plans: [{ version: plan.version + 1 }] })
    await page.getByLabel('Search plans').fill('Second edition')
    await expect(button(/^Second edition/)).toBeVisible()
  })

  await test.step('the exercise plays the filmed video', async () => {
    await page.goto('/exercises/back-squat')
    const playingWidth = () => page.locator('video').evaluate(video => video.currentTime > 0 && video.videoWidth)
    await expect.poll(playingWidth).toBe(FILMED_WIDTH)
  })

  await test.step('the article shows with its pictures', async () => {
    await page.goto('/magazine')
    await button(/^New racks/).click()
    await expect(page.getByText('Four more.')).toBeVisible()
    await expect(page.getByRole('img', { name: 'The corner' })).toHaveJSProperty('naturalWidth', 32)
  })

  await test.step('the active plan and the copy are as they were, after a withdrawal too', async () => {
    for (const isWithdrawn of [false, true]) {
      if (isWithdrawn) {
        await publish(baseURL!, { 'withdraw.yaml': `plans: [${plan.id}]` })
        await page.goto('/find')
        await page.getByLabel('Search plans').fill('Second edition')
        await expect(page.getByText('No plans match')).toBeVisible()
      }
      await page.goto('/')
      await expect(startFirstSession).toBeVisible()
      await page.getByTestId('active-plan-name').click()
      await expect(firstSession).toBeVisible()
      await page.goto('/')
      await openTab(page, 'My Plans')
      await button(/^My version/).click()
      await expect(firstSession).toBeVisible()
    }
  })
})
