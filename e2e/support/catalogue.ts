import { buildCatalogue } from '@workout-plan/content/catalogue'
import { buildLibrary } from '@workout-plan/core/exercise/library'

import type { Page } from '@playwright/test'
import type { CatalogueReply } from '@workout-plan/core/api/schema'

const { exercises, plans } = buildCatalogue()

export const PLANS = plans
export const LIBRARY = buildLibrary(exercises)

export const isCatalogueCall = (url: URL) => url.pathname === '/catalogue'

/** From now on this page's refreshes get the given change; the backend, which other tests share, stays as it is. */
export async function publishChange(page: Page, change: Partial<CatalogueReply>) {
  const json = { revision: 1, complete: false, exercises: [], plans: [], withdrawnPlanIds: [], ...change }
  await page.route(isCatalogueCall, route => route.fulfill({ json }))
}
