import { useEffect } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

import type { WindowLayerProps } from './window-layer'
import type { ReactElement } from 'react'

/** iOS presents one Modal at a time from a screen, and none while another closes; window overlays stack freely. */
export function WindowLayer({ onClose, children }: WindowLayerProps): ReactElement {
  // A keyboard that is up already would stay, and cover a sheet.
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>{children}</View>
    </FullWindowOverlay>
  )
}
