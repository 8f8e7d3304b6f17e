import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, use, useState } from 'react'
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLUMN, RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useFormScroll } from '@/hooks/use-covered-field'
import { useTheme } from '@/hooks/use-theme'

import { IconButton } from './button'
import { Row } from './layout'
import { Overlay } from './overlay'
import { Text } from './text'

import type { BottomSheetBackgroundProps, BottomSheetFooterProps } from '@gorhom/bottom-sheet'
import type { ReactElement, ReactNode } from 'react'

export interface SheetProps {
  title: string
  onClose: () => void
  /** One or two `<Button grow>`. */
  actions?: ReactNode
  children?: ReactNode
}

const SLIDE = { duration: 200 }
const USUAL_FOOTER_HEIGHT = 80

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, flex: 1 },
  paper: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignItems: 'center', paddingTop: SPACE.sm },
  grip: { width: 36, height: 4, borderRadius: RADIUS.pill },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
  actions: { marginTop: SPACE.xs },
  footer: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg, borderTopWidth: StyleSheet.hairlineWidth },
  title: { flex: 1, marginLeft: TOUCH_SIZE },
})

// The library's own background and handle announce themselves as sliders.
function Paper({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme()
  return <View style={[style, styles.paper, { backgroundColor: colors.card }]} />
}

function Handle(): ReactElement {
  const { colors } = useTheme()
  return <View style={styles.handle}><View style={[styles.grip, { backgroundColor: colors.muted }]} /></View>
}

// A new footer component would be mounted afresh, so its content arrives by context.
const FooterContext = createContext<ReactNode>(null)

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>
}

/** The actions stay in view while the rest scrolls, except with large text, where they would leave it no room. */
function useActions(actions: ReactNode): { inline?: ReactNode, footer?: ReactNode, paddingBottom: number } {
  const { colors, largeText } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(USUAL_FOOTER_HEIGHT + bottom)
  const paddingBottom = SPACE.lg + bottom
  const row = actions && <Row gap="md" align="stretch" wrap={largeText} style={styles.actions}>{actions}</Row>
  if (!row || largeText)
    return { inline: row, paddingBottom }
  const footer = (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: colors.card, borderColor: colors.border }]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {row}
    </View>
  )
  return { footer, paddingBottom: footerHeight + SPACE.md }
}

export function SheetPanel({ title, onClose, actions, children }: SheetProps): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const scrollRef = useFormScroll()
  const { inline, footer, paddingBottom } = useActions(actions)
  const sheet = (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      animationConfigs={SLIDE}
      backgroundComponent={Paper}
      handleComponent={Handle}
      footerComponent={footer ? Footer : undefined}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Row gap="none">
          <Text role="heading" aria-level={2} variant="heading" center style={styles.title}>{title}</Text>
          <IconButton label="Close" icon="close" color="secondary" onPress={onClose} />
        </Row>
        {children}
        {inline}
      </BottomSheetScrollView>
    </BottomSheet>
  )
  return (
    <Overlay translucent label={title} onClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <View style={[styles.column, { marginTop: insets.top + SPACE.xxl }]} pointerEvents="box-none">
            <FooterContext value={footer}>{sheet}</FooterContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  )
}
