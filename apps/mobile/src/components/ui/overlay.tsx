import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'

import { ToastHost } from './toast-host'
import { WindowLayer } from './window-layer'

import type { WindowLayerProps } from './window-layer'
import type { ReactElement } from 'react'

/** Covers the whole window, tabs included, for as long as it is mounted. */
export function Overlay({ children, ...layer }: WindowLayerProps): ReactElement {
  return (
    <WindowLayer {...layer}>
      <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
      <ToastHost />
    </WindowLayer>
  )
}
