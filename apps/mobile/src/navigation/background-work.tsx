import { useEffect } from 'react'

import { useCatalogueRefresh } from '@/hooks/queries/use-catalogue-refresh'
import { useActivePlanClips } from '@/hooks/use-clips'
import { useTierWatch } from '@/hooks/use-tier-watch'
import { connection } from '@/lib/connection'

import { Player } from './screens'

/** What runs for a signed-in user without being asked for, and that the first screen does not wait on. */
export function BackgroundWork(): null {
  useTierWatch()
  useActivePlanClips()
  const { errorUpdatedAt, dataUpdatedAt } = useCatalogueRefresh()
  const catalogueStale = errorUpdatedAt > dataUpdatedAt
  useEffect(() => {
    connection.setState({ catalogueStale })
    return () => connection.setState({ catalogueStale: false })
  }, [catalogueStale])
  // Start is the likeliest tap. A failure here shows when the player is opened.
  useEffect(() => void Player.preload().catch(() => {}), [])
  return null
}
