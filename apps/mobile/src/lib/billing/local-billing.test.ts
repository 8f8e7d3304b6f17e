import { createLocalBilling, forgetLocalBilling } from './local-billing'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const billingOf = userId => createLocalBilling(userId, () => NOW)

it('has a monthly and a yearly offer, and sells nothing else', async () => {
  expect((await billingOf('a').getOffers()).map(offer => offer.period)).toEqual(['month', 'year'])
  await expect(billingOf('a').purchase('lifetime')).rejects.toThrow('no product "lifetime"')
})

it('keeps a purchase for its own account, until that is deleted', async () => {
  const purchase = await billingOf('buyer').purchase('premium_monthly')
  expect(purchase).toEqual({ productId: 'premium_monthly', expiresAt: '2027-02-06T12:00:00.000Z', cancelled: false })
  expect([await billingOf('buyer').getEntitlement(), await billingOf('buyer').restore()]).toEqual([purchase, purchase])
  expect(await billingOf('other').getEntitlement()).toBeUndefined()
  expect(await billingOf('other').restore()).toBeUndefined()
  forgetLocalBilling('buyer')
  expect(await billingOf('buyer').restore()).toBeUndefined()
})

it('leaves a cancelled purchase its expiry, and adds a new period after it', async () => {
  const billing = billingOf('waverer')
  const { expiresAt } = await billing.purchase('premium_monthly')
  expect(await billing.cancel()).toMatchObject({ expiresAt, cancelled: true })
  expect(await billing.purchase('premium_yearly'))
    .toMatchObject({ expiresAt: '2028-02-06T12:00:00.000Z', cancelled: false })
})
