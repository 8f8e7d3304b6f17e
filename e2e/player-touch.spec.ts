import { dragBy } from './support/editor'
import { fieldOf, startOffline, tickOf } from './support/player'
import { expect, test } from './support/test'

test('a finger ticks a set once, and a drag from the tick does not', { tag: '@player' }, async ({ page, user }) => {
  await startOffline(page, user, [{ exerciseId: 'bench-press', sets: 12 }])
  await fieldOf(page, 'Weight', 'Bench press set 1').fill('60')
  await tickOf(page, 'Bench press set 1').tap()
  await expect(fieldOf(page, 'Weight', 'Bench press set 1')).not.toBeFocused()
  await dragBy(tickOf(page, 'Bench press set 4'), { y: -80 })
  await dragBy(tickOf(page, 'Bench press set 5'), { x: -80 })
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Bench press set 1')
})
