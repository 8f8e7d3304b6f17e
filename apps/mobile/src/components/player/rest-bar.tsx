import { ADJUST_SEC } from '@workout-plan/core/timer/controls'
import { isIntervalRun } from '@workout-plan/core/timer/reading'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row, Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { playerViewStore } from '@/stores/player-view-store'
import { dispatchWorkout } from '@/stores/workout-store'

import { Countdown, phaseWord } from './countdown'
import { NextLine } from './next-line'

import type { TimerControl } from '@workout-plan/core/timer/controls'
import type { Timer } from '@workout-plan/core/timer/timer'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, gap: SPACE.xs, borderRadius: RADIUS.sheet },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  digits: { fontSize: 28, lineHeight: 32 },
})

function control(action: TimerControl): void {
  dispatchWorkout({ type: 'control', control: action })
}

function Adjust({ longer }: { longer: boolean }): ReactElement {
  const { colors } = useTheme()
  return (
    <Tappable
      label={`Rest ${ADJUST_SEC} seconds ${longer ? 'longer' : 'shorter'}`}
      style={[styles.round, { backgroundColor: colors.input }]}
      onPress={() => control(longer ? 'lengthen' : 'shorten')}
    >
      <Text variant="small" weight="medium" maxScale={1.2}>{`${longer ? '+' : '−'}${ADJUST_SEC}`}</Text>
    </Tappable>
  )
}

function RestControls({ paused }: { paused: boolean }): ReactElement {
  return (
    <>
      <Adjust longer={false} />
      <IconButton
        label={paused ? 'Resume rest' : 'Pause rest'}
        icon={paused ? 'play' : 'pause'}
        variant="secondary"
        onPress={() => control(paused ? 'resume' : 'pause')}
      />
      <Adjust longer />
      <IconButton
        label="Skip rest"
        icon="play-skip-forward"
        variant="primary"
        onPress={() => dispatchWorkout({ type: 'stopTimer' })}
      />
    </>
  )
}

/** The rest between sets, or the way back to an interval timer that runs on behind the list. */
export function RestBar({ timer }: { timer: Timer }): ReactElement {
  const { colors } = useTheme()
  // The keyboard needs the room, and the user is looking at the set anyway.
  const isTyping = useStore(playerViewStore, view => view.editingKey !== undefined)
  const isInterval = isIntervalRun(timer)
  return (
    <Card role="group" aria-label="Rest timer" style={[styles.bar, { borderWidth: 1, borderColor: colors.accent }]}>
      <Row gap="xs">
        <Stack gap="none" grow>
          <Text variant="caption" weight="medium" color="accent" maxScale={1.2}>{phaseWord(timer)}</Text>
          <Countdown timer={timer} variant="display" maxScale={1} numberOfLines={1} style={styles.digits} />
        </Stack>
        {isInterval
          ? <Button small label="Open timer" onPress={() => playerViewStore.setState({ listOverTimer: false })} />
          : <RestControls paused={timer.paused} />}
      </Row>
      {!isInterval && !isTyping && <NextLine color="secondary" withTarget />}
    </Card>
  )
}
