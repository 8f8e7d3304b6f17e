import { useCatalogueRefresh } from '@/hooks/queries/use-catalogue-refresh'
import { useRefresh } from '@/hooks/queries/use-refresh'
import { checkSession } from '@/stores/session'

/** What runs for a signed-in user without being asked for, and that the first screen does not wait on. */
export function BackgroundWork({ userId }: { userId: string }): null {
  useRefresh('session', () => checkSession(userId))
  useCatalogueRefresh()
  return null
}
