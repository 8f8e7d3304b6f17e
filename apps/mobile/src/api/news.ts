import { send } from './client'

import type { NewsReply } from '@workout-plan/core/api/schema'
import type { NewsArticle } from '@workout-plan/core/news/schema'

export async function fetchNews(): Promise<NewsArticle[]> {
  return (await send<NewsReply>({ url: '/news' })).data.articles
}
