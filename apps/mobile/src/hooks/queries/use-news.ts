import { useStore } from 'zustand'

import { newsStore, refreshNews } from '@/stores/news-store'

import { useRefresh } from './use-refresh'

import type { NewsArticle } from '@workout-plan/core/news/schema'

interface News {
  articles: NewsArticle[] | null
  /** The last refresh failed, so the articles are the cached ones. */
  failed: boolean
  refresh: () => Promise<unknown>
}

export function useNews(): News {
  const { errorUpdatedAt, dataUpdatedAt, refetch } = useRefresh('news', refreshNews)
  return { articles: useStore(newsStore), failed: errorUpdatedAt > dataUpdatedAt, refresh: refetch }
}
