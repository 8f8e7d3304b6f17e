import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLUMN, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { SCROLL_STYLES } from '@/lib/scroll-styles'

import { BackButton } from './back-button'
import { Row, Stack } from './layout'
import { OfflineBanner } from './offline-banner'
import { Text } from './text'

import type { ReactElement, ReactNode, Ref } from 'react'

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  content: { ...COLUMN, flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  footer: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
})

export function ScreenTitle({ title, actions }: { title: string, actions?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between">
      <Text role="heading" aria-level={1} variant={title.length > 24 ? 'title' : 'display'}>{title}</Text>
      {actions && <Row>{actions}</Row>}
    </Row>
  )
}

interface ScreenProps {
  /** Large and left-aligned; it scrolls with the content. */
  title?: string
  /** Adds a fixed bar with a Back button, which then holds the actions. */
  back?: boolean
  actions?: ReactNode
  /** A fixed bar of the screen's own. */
  bar?: ReactNode
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode
  /** False for a screen that brings its own list: children then fill the column, without padding or title. */
  scroll?: boolean
  /** The screen shows cached data because its refresh failed, which brings up the offline banner. */
  stale?: boolean
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, back, actions, bar, footer, scroll = true, stale, scrollRef, children } = props
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0
  const frame = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }
  const padding = { paddingTop: back || bar ? SPACE.xs : SPACE.lg, paddingBottom: SPACE.xxl + (footer ? 0 : bottom) }
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame, { backgroundColor: colors.background }]}>
      <OfflineBanner stale={stale} />
      {back && <BackBar actions={actions} />}
      {bar && <View style={styles.bar}>{bar}</View>}
      {scroll
        ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              style={SCROLL_STYLES.scroller}
              contentContainerStyle={[styles.content, SCROLL_STYLES.column, padding]}
            >
              {title && <ScreenTitle title={title} actions={back ? undefined : actions} />}
              {children}
            </ScrollView>
          )
        : <View style={[styles.fill, COLUMN]}>{children}</View>}
      {footer && <Stack gap="sm" style={[styles.footer, { paddingBottom: SPACE.md + bottom }]}>{footer}</Stack>}
    </KeyboardAvoidingView>
  )
}

function BackBar({ actions }: { actions: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" style={styles.bar}>
      <BackButton />
      <Row>{actions}</Row>
    </Row>
  )
}
