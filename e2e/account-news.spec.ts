import { expectAccessible } from './support/accessibility'
import { goOffline, openTab } from './support/app'
import { expect, test } from './support/test'

const banner = page => page.getByRole('status').filter({ hasText: 'offline' })
const cardOf = (page, { title }) => page.getByRole('button', { name: title })

test('acceptance 11: offline, News shows the cached articles and the banner', async ({ page, user }) => {
  const { articles: [newest, second] } = await user.call('GET', '/news')
  const picture = cardOf(page, newest).locator('img')
  await openTab(page, 'News')
  await expect(picture).toHaveJSProperty('complete', true)
  await expect(banner(page)).toBeHidden()
  await expectAccessible(page)

  await goOffline(page)
  await page.goto('/')
  await openTab(page, 'News')
  await expect(cardOf(page, second)).toBeVisible()
  await expect(banner(page)).toBeVisible()
  await expect.poll(() => picture.evaluate(image => image.naturalWidth)).toBeGreaterThan(0)
  await cardOf(page, newest).click()
  await expect(page.getByRole('heading', { name: /^## (.*)/m.exec(newest.body)[1] })).toBeVisible()
  await expectAccessible(page)
})

test('News has an empty state, and shows the banner when only its own refresh fails', async ({ page, user: _ }) => {
  await page.route('**/news', route => route.fulfill({ json: { articles: [] } }))
  await openTab(page, 'News')
  await expect(page.getByText('No articles yet')).toBeVisible()
  await page.route('**/news', route => route.fulfill({ status: 503 }))
  await page.getByRole('button', { name: 'Check again' }).click()
  await openTab(page, 'Profile')
  await expect(page.getByText('No backup yet')).toBeVisible()
  await expect(banner(page)).toBeHidden()
  await openTab(page, 'News')
  await expect(banner(page)).toBeVisible()
})

test('an article opens only web links, and shows HTML as text', async ({ page, user, baseURL }) => {
  const { articles: [article] } = await user.call('GET', '/news')
  const body = `[Web](${baseURL}/health) [Call](tel:123) [App](workoutplan://me) <b>raw</b>

![A barbell](${article.imageUrl})`
  await page.route('**/news', route => route.fulfill({ json: { articles: [{ ...article, body }] } }))
  await page.goto(`/magazine/${article.id}`)
  await expect(page.getByRole('link')).toHaveText(['Web'])
  await expect(page.getByText('<b>raw</b>')).toBeVisible()
  await expect(page.getByRole('img', { name: 'A barbell' })).toBeVisible()
  const [opened] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link').click()])
  await expect(opened).toHaveURL(/health$/)
})
