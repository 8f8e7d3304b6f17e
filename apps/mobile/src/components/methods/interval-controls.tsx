import { ADJUST_SEC } from '@workout-plan/core/timer/controls'
import { StyleSheet } from 'react-native'

import { Button, IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { RADIUS, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { dismissFinishedRun } from '@/stores/finished-run-store'
import { dispatchWorkout } from '@/stores/workout-store'

import { useStageRoom } from './stage'

import type { TimerControl } from '@workout-plan/core/timer/controls'
import type { ReactElement } from 'react'

const MAIN_SIZE = { roomy: 88, tight: 68 }

const styles = StyleSheet.create({
  adjust: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
})

function press(control: TimerControl): () => void {
  return () => void dispatchWorkout({ type: 'control', control })
}

function stop(): void {
  dispatchWorkout({ type: 'stopTimer' })
}

/** They sit in the corners that the dial leaves free. */
export function AdjustButtons(): ReactElement {
  const { colors } = useTheme()
  const size = useStageRoom() === 'roomy' ? 56 : TOUCH_SIZE
  const look = [styles.adjust, { width: size, height: size, backgroundColor: colors.input }]
  return (
    <>
      <Tappable label={`Take off ${ADJUST_SEC} seconds`} style={[look, { left: 0 }]} onPress={press('shorten')}>
        <Text weight="bold" maxScale={1}>{`−${ADJUST_SEC}`}</Text>
      </Tappable>
      <Tappable label={`Add ${ADJUST_SEC} seconds`} style={[look, { right: 0 }]} onPress={press('lengthen')}>
        <Text weight="bold" maxScale={1}>{`+${ADJUST_SEC}`}</Text>
      </Tappable>
    </>
  )
}

export function ContinueButton(): ReactElement {
  return <Button label="Continue" style={{ minHeight: MAIN_SIZE[useStageRoom()] }} onPress={dismissFinishedRun} />
}

export function IntervalControls({ paused }: { paused: boolean }): ReactElement {
  const room = useStageRoom()
  const roomy = room === 'roomy'
  const outer = { size: roomy ? 52 : TOUCH_SIZE }
  const inner = { size: roomy ? 64 : 52, variant: 'secondary' } as const
  return (
    <Row gap="none" justify="space-between">
      <IconButton {...outer} icon="refresh" label="Restart this phase" onPress={press('restart')} />
      <IconButton {...inner} icon="play-skip-back" label="Back one phase" onPress={press('back')} />
      <IconButton
        size={MAIN_SIZE[room]}
        variant="primary"
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={press(paused ? 'resume' : 'pause')}
      />
      <IconButton {...inner} icon="play-skip-forward" label="Skip this phase" onPress={press('skip')} />
      <IconButton {...outer} icon="stop" label="Stop the timer" onPress={stop} />
    </Row>
  )
}
