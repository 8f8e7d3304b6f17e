import { expectAccessible } from './support/accessibility'
import { openTab } from './support/app'
import { LIBRARY, PLANS } from './support/catalogue'
import { openFinder, planCards, setFilter } from './support/finder'
import { button } from './support/player'
import { expect, test } from './support/test'

import type { Page } from '@playwright/test'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'

function exercisesOf(plan: ExpertPlan) {
  return plan.sessions.flatMap(({ items }) => items.map(item => LIBRARY.get(item.exerciseId)!))
}
function needsOnly(plan: ExpertPlan, gear: string[]) {
  return exercisesOf(plan).every(({ needs }) => needs.every(piece => gear.includes(piece)))
}
const MY_PLANS = PLANS.filter(plan =>
  plan.goal === 'build_muscle' && plan.level === 'beginner' && plan.daysPerWeek === 3)

const shownTitles = (page: Page) => planCards(page).getByTestId('plan-title').allTextContents()

async function expectCount(page: Page, count: number) {
  await expect(page.getByTestId('match-count')).toHaveText(new RegExp(`^${count} plans?$`))
}

async function showAll(page: Page) {
  await button(page, /^All filters/).click()
  await button(page, 'Reset all filters').click()
  await button(page, `Show ${PLANS.length} plans`).click()
}

test.describe('the finder', { tag: '@finder' }, () => {
  test.beforeEach(async ({ page, user: _user }) => openFinder(page))

  test('opens on the user\'s answers, with the best match and its reasons first', async ({ page }) => {
    await expect(page.getByRole('radiogroup', { name: 'Goal' }).getByRole('radio')).toHaveCount(4)
    await expect(page.getByRole('radio', { name: /^Build muscle/ })).toBeChecked()
    await expectCount(page, MY_PLANS.length)
    await expect(page.getByRole('heading', { name: 'Best match' })).toBeInViewport()
    await expect(planCards(page).first()).toContainText(/3 days, about \d+ min, every major muscle .+ a week/)
    expect(MY_PLANS.map(plan => plan.title)).toEqual(expect.arrayContaining(await shownTitles(page)))
    await expectAccessible(page)

    await setFilter(page, 'Level', 'Advanced')
    await expect(planCards(page).first()).toContainText('Advanced level, not beginner')
  })

  test('filters exactly, and each option says beforehand how many plans it leaves', async ({ page }) => {
    await showAll(page)
    await button(page, /^All filters/).click()
    const filters = page.getByRole('dialog')
    const steps: [string, (plan: ExpertPlan) => boolean][] = [
      ['Low impact', plan => !exercisesOf(plan).some(exercise => exercise.highImpact)],
      ['Dumbbells only', plan => needsOnly(plan, ['dumbbell'])],
      ['No equipment', plan => needsOnly(plan, [])],
      ['Beginner', plan => plan.level === 'beginner'],
      ['Free only', plan => plan.isFree],
    ]
    let left = PLANS
    for (const [option, passes] of steps) {
      left = left.filter(passes)
      await filters.getByLabel(`${option}, ${left.length}`, { exact: true }).click()
      await expect(button(page, new RegExp(`^Show ${left.length} plans?$`))).toBeVisible()
    }
    await expectAccessible(page)
    await button(page, 'Close').click()
    expect(left.map(plan => plan.title)).toEqual(expect.arrayContaining(await shownTitles(page)))
  })

  test('filters by goal, method, days, minutes and focus', async ({ page }) => {
    await showAll(page)
    await page.getByRole('radio', { name: /^Lose weight/ }).click()
    await setFilter(page, 'Method', 'Tabata')
    await setFilter(page, 'Days', '3 days')
    await expectCount(page, PLANS.filter(plan =>
      plan.goal === 'lose_weight' && plan.method === 'tabata' && plan.daysPerWeek === 3).length)

    await showAll(page)
    await setFilter(page, 'Focus', 'Glutes')
    await expect(planCards(page).first()).toContainText(/Extra work for .*glutes/)
    await setFilter(page, 'Focus', 'Any')
    await setFilter(page, 'Minutes', 'Up to 30 min')
    await planCards(page).first().click()
    await page.getByRole('radio', { name: /^Week \d+$/ }).last().click()
    for (const row of await button(page, /exercises? · \d+ min$/).all())
      expect(Number((await row.getAttribute('aria-label'))!.match(/(\d+) min$/)![1])).toBeLessThanOrEqual(30)
  })

  test('asks what equipment the user has, filters by it and remembers it', async ({ page }) => {
    await showAll(page)
    await setFilter(page, 'Equipment', 'My equipment')
    await button(page, 'Clear all').click()
    await page.getByRole('checkbox', { name: 'Band' }).click()
    await button(page, 'Save').click()
    await expectCount(page, PLANS.filter(plan => needsOnly(plan, ['band'])).length)

    await page.reload()
    await expect(planCards(page).first()).toContainText(/Needs no equipment|Uses only equipment that you have/)
  })

  test('search forgives typos, and offers what the filters hide', async ({ page }) => {
    await page.getByRole('searchbox').fill('HATFEILD')
    await expect(page.getByText('No plans match')).toBeVisible()
    await button(page, /^Show \d+ more outside your filters$/).click()
    await expect(planCards(page).first()).toContainText('Hatfield')

    await page.getByRole('searchbox').fill('qzxqzx')
    await expect(page.getByText('No plan has all of those words.')).toBeVisible()
    await button(page, 'Reset filters').click()
    await expectCount(page, PLANS.length)
  })

  test('with no match, it offers a reset and the nearest plans with what differs', async ({ page }) => {
    await setFilter(page, 'Method', 'Hatfield')
    await expect(page.getByText('No plans match')).toBeVisible()
    await expect(planCards(page).first()).toContainText(/, not Hatfield/)
    await button(page, 'Reset filters').click()
    await expectCount(page, PLANS.length)
  })

  test('keeps its filters and its scroll position over a visit to a plan', async ({ page }) => {
    await setFilter(page, 'Days', 'Any')
    await setFilter(page, 'Level', 'Any')
    const list = page.getByTestId('plan-list')
    await list.hover()
    await page.mouse.wheel(0, 3000)
    const middleCard = () => page.evaluate(() => {
      const cardAt = (y: number) => document.elementFromPoint(195, y)?.closest('[data-testid=plan-card]')
      const card = cardAt(400) ?? cardAt(460)
      return card && { label: card.ariaLabel!, top: Math.round(card.getBoundingClientRect().top) }
    })
    await expect(page.getByRole('heading', { name: 'Find your plan' })).not.toBeInViewport()
    await expect.poll(middleCard).toBeTruthy()
    const before = (await middleCard())!
    await button(page, before.label).click()
    await expect(button(page, 'Activate')).toBeVisible()
    await button(page, 'Back').click()
    await expect.poll(middleCard).toEqual(before)
    await expect(button(page, 'Days: any')).toBeAttached()

    await page.getByRole('searchbox').fill('muscle')
    await expect(page.getByTestId('match-count')).toBeInViewport()
  })

  test('compares two plans side by side, chosen in the list or from a plan', async ({ page }) => {
    await button(page, 'Compare').click()
    const titles = await shownTitles(page)
    await planCards(page).nth(0).click()
    await expect(planCards(page).nth(0)).toBeChecked()
    await planCards(page).nth(1).click()
    await expect(page.getByRole('heading', { name: 'Where they differ' })).toBeVisible()
    await expect(button(page, `Open ${titles[1]}`)).toBeVisible()
    await expectAccessible(page)

    await button(page, `Open ${titles[0]}`).click()
    await button(page, 'Compare').click()
    await page.getByRole('dialog').getByRole('button', { name: titles[1]! }).first().click()
    await expect(button(page, `Open ${titles[0]}`)).toBeVisible()
  })

  test('a plan shows its weeks, sessions, sets and equipment, and can be a favourite', async ({ page }) => {
    const [title] = await shownTitles(page)
    const plan = PLANS.find(other => other.title === title)!
    await planCards(page).first().click()
    await expect(button(page, /^Method: /)).toBeVisible()
    await expect(page.getByRole('radio', { name: /^Week \d+$/ })).toHaveCount(plan.weeks)
    await expect(page.getByRole('group', { name: 'The week at a glance' }).getByRole('img', { name: /: rest$/ }))
      .toHaveCount(4)
    await expect(page.getByRole('img', { name: /^Chest: [\d.]+ sets a week/ })).toBeVisible()
    await expect(page.getByText(plan.phases.at(-1)!.note!).last()).toBeVisible()
    await expect(page.getByRole('heading', { name: 'Equipment' })).toBeVisible()
    await button(page, /exercises · \d+ min$/).first().click()
    for (const { exerciseId } of plan.sessions[0]!.items)
      await expect(page.getByRole('button', { name: `${LIBRARY.get(exerciseId)!.name}, ` }).first()).toBeVisible()
    await expectAccessible(page)

    await button(page, 'Favourite').click()
    await expect(button(page, 'Remove from favourites')).toBeVisible()
    await page.goto('/')
    await openTab(page, 'My Plans')
    await planCards(page).click()
    await button(page, 'Remove from favourites').click()
    await button(page, 'Back').click()
    await expect(planCards(page)).toHaveCount(0)
  })
})
