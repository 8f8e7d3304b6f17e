import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useLayoutEffect } from 'react'

import { restPage } from '@/lib/app-window'

import { ToastHost } from './toast-host'
import { WindowLayer } from './window-layer'

import type { WindowLayerProps } from './window-layer'
import type { ReactElement } from 'react'

interface OverlayProps extends WindowLayerProps {
  /** The screen beneath shows through. */
  translucent?: boolean
}

/** Covers the whole window, tabs included, for as long as it is mounted. */
export function Overlay({ translucent, children, ...layer }: OverlayProps): ReactElement {
  useLayoutEffect(() => translucent ? undefined : restPage(), [translucent])
  return (
    <WindowLayer {...layer}>
      <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
      <ToastHost />
    </WindowLayer>
  )
}
