import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'

import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { showLatestMessage } from '@/lib/toast'

import { Icon } from './icon'
import { Row } from './layout'
import { Text } from './text'

import type { ReactElement } from 'react'
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message'

/** Clear of a screen's title and bar. */
const TOP_OFFSET = 68

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.xl,
    // It must not swallow a tap on what lies beneath it.
    pointerEvents: 'none',
  },
})

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const { colors } = useTheme()
  if (!isVisible)
    return null
  const failed = type === 'error'
  const ink = failed ? 'onFill' : 'card'
  return (
    <Row role="alert" style={[styles.toast, { backgroundColor: failed ? colors.dangerFill : colors.text }]}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={ink} />
      <Text variant="small" weight="medium" color={ink}>{text1}</Text>
    </Row>
  )
}

const render = (params: ToastConfigParams<unknown>): ReactElement => <Message {...params} />
const CONFIG: ToastConfig = { info: render, error: render }

/** The host mounted last shows the messages, so one in an overlay is not covered by it. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  useEffect(() => showLatestMessage, [])
  return <Toast config={CONFIG} type="info" topOffset={insets.top + TOP_OFFSET} />
}
