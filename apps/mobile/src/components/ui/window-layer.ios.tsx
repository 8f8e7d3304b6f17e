import { StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

import type { WindowLayerProps } from './window-layer'
import type { ReactElement } from 'react'

/** iOS presents one Modal at a time from a screen, and none while another closes; window overlays stack freely. */
export function WindowLayer({ onClose, children }: WindowLayerProps): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>{children}</View>
    </FullWindowOverlay>
  )
}
