import { useEffect } from 'react'

import { useCatalogueRefresh } from '@/hooks/queries/use-catalogue-refresh'
import { useRefresh } from '@/hooks/queries/use-refresh'
import { connection } from '@/lib/connection'
import { checkSession } from '@/stores/session'

/** What runs for a signed-in user without being asked for, and that the first screen does not wait on. */
export function BackgroundWork({ userId }: { userId: string }): null {
  useRefresh('session', () => checkSession(userId))
  const { errorUpdatedAt, dataUpdatedAt } = useCatalogueRefresh()
  const catalogueStale = errorUpdatedAt > dataUpdatedAt
  useEffect(() => {
    connection.setState({ catalogueStale })
    return () => connection.setState({ catalogueStale: false })
  }, [catalogueStale])
  return null
}
