import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { mediaUrl } from '@/config/env'
import { cacheClips, findCachedClip } from '@/lib/clips/clip-cache'
import { connection } from '@/lib/connection'

import { useActivePlan } from './queries/use-active-plan'
import { useLibrary } from './queries/use-library'
import { useIsOffline } from './use-offline'

/** Where to play a clip from: the cache, or else the network. Null when neither is at hand. */
export function useClipSource(videoUrl: string, attempt: number): string | null | undefined {
  const url = mediaUrl(videoUrl)
  const connected = useStore(connection, state => state.connected)
  return useQuery({
    queryKey: ['clip', url, connected, attempt],
    gcTime: 0,
    async queryFn() {
      const cached = await findCachedClip(url).catch(() => undefined)
      if (cached !== undefined || !connected)
        return cached ?? null
      void cacheClips([url])
      return url
    },
  }).data
}

/** Keeps the active plan's clips on the device, for a gym without a signal. */
export function useActivePlanClips(): void {
  const sessions = useActivePlan()?.snapshot.sessions
  const library = useLibrary()
  const offline = useIsOffline()
  useEffect(() => {
    if (!sessions || !library || offline)
      return
    const items = sessions.flatMap(session => session.items)
    const videoUrls = items.flatMap(item => library.get(item.exerciseId)?.videoUrl || [])
    void cacheClips(new Set(videoUrls.map(mediaUrl)))
  }, [sessions, library, offline])
}
