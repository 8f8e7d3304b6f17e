import { fetchNews } from '@/api/news'

import { createDeviceStore } from './device-store'

import type { NewsArticle } from '@workout-plan/core/news/schema'

/** The list as last fetched, which is the same for every account. Null until the first fetch. */
export const newsStore = createDeviceStore<NewsArticle[] | null>('news', null)

export async function refreshNews(): Promise<void> {
  newsStore.save(await fetchNews())
}
