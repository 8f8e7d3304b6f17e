import { useStore } from 'zustand'

import { SPACE } from '@/config/tokens'
import { useIsOffline } from '@/hooks/use-offline'
import { useTheme } from '@/hooks/use-theme'
import { connection } from '@/lib/connection'

import { Icon } from './icon'
import { Row } from './layout'
import { Text } from './text'

import type { ReactElement } from 'react'

export function OfflineBanner({ stale }: { stale?: boolean }): ReactElement | null {
  const { colors } = useTheme()
  const catalogueStale = useStore(connection, state => state.catalogueStale)
  if (!useIsOffline() && !catalogueStale && !stale)
    return null
  return (
    <Row role="status" justify="center" style={{ padding: SPACE.xs, backgroundColor: colors.warningFill }}>
      <Icon name="cloud-offline-outline" size={14} color="onWarning" />
      <Text variant="caption" weight="medium" color="onWarning" maxScale={1.4}>
        You're offline. Workouts still work.
      </Text>
    </Row>
  )
}
