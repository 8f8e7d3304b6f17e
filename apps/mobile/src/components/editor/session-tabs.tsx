import { addSession } from '@workout-plan/core/editor/sessions'
import { estimateMinutes } from '@workout-plan/core/timeline/estimate'
import { memo, useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useEditor, useWorkbench } from '@/hooks/use-editor'
import { useTheme } from '@/hooks/use-theme'

import { sessionName } from './session-name'

import type { DraftSession } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 1, marginLeft: -SPACE.lg },
  tabs: { gap: SPACE.sm, paddingLeft: SPACE.lg },
  tab: { minWidth: 72, maxWidth: 160, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS.lg },
})

interface SessionTabProps {
  session: DraftSession
  onShown: (left: number) => void
}

const SessionTab = memo(({ session, onShown }: SessionTabProps): ReactElement => {
  const { editor, context } = useWorkbench()
  const { colors } = useTheme()
  const isOpen = useEditor(state => state.sessionId === session.id)
  const isFaulty = useEditor(state => state.errors.some(error => error.sessionId === session.id))
  const [left, setLeft] = useState(0)
  useEffect(() => {
    if (isOpen)
      onShown(left)
  }, [isOpen, left, onShown])
  const length = session.items.length > 0 ? `${estimateMinutes(session.items, context.library)} min` : 'Empty'
  const look = isFaulty
    ? { detail: 'Needs a fix', fill: isOpen ? colors.dangerFill : colors.dangerTint, ink: 'danger' } as const
    : { detail: length, fill: isOpen ? colors.accentFill : colors.card, ink: 'secondary' } as const
  return (
    <Tappable
      prompt
      role="tab"
      aria-selected={isOpen}
      label={`${sessionName(session)}, ${look.detail}`}
      onPress={() => editor.setState({ sessionId: session.id })}
      onLayout={({ nativeEvent }) => setLeft(nativeEvent.layout.x)}
      style={[styles.tab, { backgroundColor: look.fill }]}
    >
      <Text variant="small" weight="bold" color={isOpen ? 'onFill' : 'text'} numberOfLines={1}>
        {sessionName(session)}
      </Text>
      <Text variant="caption" color={isOpen ? 'onFill' : look.ink} tabular>{look.detail}</Text>
    </Tappable>
  )
})

export function SessionTabs(): ReactElement | null {
  const { editor, context } = useWorkbench()
  const sessions = useEditor(state => state.history.present.sessions)
  const stripRef = useRef<ScrollView>(null)
  const onShown = (left: number): void => stripRef.current?.scrollTo({ x: Math.max(0, left - 2 * SPACE.giant) })
  if (sessions.length === 0)
    return null
  return (
    <Row>
      <ScrollView
        ref={stripRef}
        horizontal
        role="tablist"
        aria-label="Sessions"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tabs}
      >
        {sessions.map(session => <SessionTab key={session.id} session={session} onShown={onShown} />)}
      </ScrollView>
      <IconButton
        label="Add session"
        icon="add"
        variant="secondary"
        onPress={() => editor.edit(draft => addSession(draft, context.newId))}
      />
    </Row>
  )
}
