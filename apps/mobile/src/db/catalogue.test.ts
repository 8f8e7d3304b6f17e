import { SAMPLE_LIBRARY, samplePlan } from '@workout-plan/core/finder/testing/samples'
import { activatePlan } from '@workout-plan/core/plan/active-plan'

import { readActivePlan, writeActivePlan } from './active-plan'
import { storeCatalogue } from './catalogue'
import { db, switchDatabase } from './database'
import { readDocument } from './documents'
import { favouritePlanIds, putFavourites } from './favourites'
import { allRecords } from './records'
import { cataloguePlans, planSummaries } from './schema'

const plan = (id: string, fields = {}) => ({ ...samplePlan(), id, ...fields })
const change = { revision: 2, complete: false, exercises: [], plans: [], withdrawnPlanIds: [] }
const summaries = async () => (await allRecords(db, planSummaries)).sort((a, b) => a.id.localeCompare(b.id))

beforeEach(async () => {
  switchDatabase(expect.getState().currentTestName)
  const exercises = [...SAMPLE_LIBRARY.values()]
  await storeCatalogue({ ...change, revision: 1, complete: true, exercises, plans: [plan('a'), plan('b')] })
})

it('applies changed, new and withdrawn plans to the summaries', async () => {
  await storeCatalogue({ ...change, plans: [plan('b', { weeks: 9 }), plan('c')], withdrawnPlanIds: ['a'] })
  expect((await summaries()).map(({ id, weeks }) => [id, weeks])).toEqual([['b', 9], ['c', 4]])
  expect(await allRecords(db, cataloguePlans)).toHaveLength(2)
})

it('drops what a complete reply lacks, and summarises every plan of a long one', async () => {
  const plans = Array.from({ length: 45 }, (_, index) => plan(`new-${index}`))
  await storeCatalogue({ ...change, complete: true, plans })
  expect((await summaries()).map(({ id }) => id).sort()).toEqual(plans.map(({ id }) => id).sort())
})

it('works out unchanged plans again when one of their exercises changes', async () => {
  await storeCatalogue({ ...change, exercises: [{ ...SAMPLE_LIBRARY.get('squat')!, needs: ['machine'] }] })
  expect((await summaries()).map(({ gear }) => gear)).toEqual([['dumbbell', 'machine'], ['dumbbell', 'machine']])
})

it('keeps the old catalogue whole when storing fails halfway', async () => {
  const before = await summaries()
  const plans = [plan('c'), plan('broken', { sessions: undefined })]
  await expect(storeCatalogue({ ...change, complete: true, plans })).rejects.toThrow()
  expect(await summaries()).toEqual(before)
  expect(await allRecords(db, cataloguePlans)).toEqual([plan('a'), plan('b')])
  expect(await readDocument(db, 'catalogueRevision')).toBe(1)
})

it('leaves the active snapshot alone when its plan is withdrawn', async () => {
  await writeActivePlan(db, activatePlan(plan('a'), '2027-01-04T10:00:00.000Z'))
  await storeCatalogue({ ...change, withdrawnPlanIds: ['a'] })
  expect((await readActivePlan(db))?.snapshot).toEqual(plan('a'))
})

it('lists favourites latest first, without removed ones', async () => {
  const favourite = (planId: string, at: string) => ({ planId, addedAt: at, updatedAt: at })
  await putFavourites(db, ['01', '02', '03'].map(day => favourite(day, `2027-01-${day}T10:00:00.000Z`)))
  await putFavourites(db, [{ ...favourite('02', '2027-01-04T10:00:00.000Z'), deletedAt: '2027-01-04T10:00:00.000Z' }])
  expect(await favouritePlanIds(db)).toEqual(['03', '01'])
})
