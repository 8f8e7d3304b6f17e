import { PACER_LEAD_IN_SEC } from '@workout-plan/core/methods/tempo'
import { countOf } from '@workout-plan/core/model/labels'
import { formatReps } from '@workout-plan/core/plan/item-target'
import { useEffect, useState } from 'react'
import { Animated, Easing, Platform, StyleSheet } from 'react-native'

import { Button, IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Overlay } from '@/components/ui/overlay'
import { Text } from '@/components/ui/text'
import { PALETTES, RADIUS } from '@/config/tokens'
import { useBeat } from '@/hooks/use-beat'

import { Dial } from './dial'
import { Stage, STAGE_TEXT_SCALE } from './stage'

import type { Beat, Pace } from '@workout-plan/core/methods/tempo'
import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const MOVE_WORDS: Record<Beat['move'], string> = { ready: 'Get ready', lower: 'Lower', lift: 'Lift', done: 'Done' }
const LOWERED = 0.3

const styles = StyleSheet.create({
  swell: { width: '84%', height: '84%', borderRadius: RADIUS.pill, backgroundColor: PALETTES.dark.accentFill },
  big: { minHeight: 72 },
  keep: { minHeight: 72, flex: 1, paddingHorizontal: 0 },
})

/** Grows with the lift and shrinks with the descent. The movement is the instruction, so it is never reduced. */
function Swell({ move, seconds }: Pick<Beat, 'move' | 'seconds'>): ReactElement {
  const [scale] = useState(() => new Animated.Value(move === 'lift' ? LOWERED : 1))
  useEffect(() => {
    const stroke = Animated.timing(scale, {
      toValue: move === 'lift' ? 1 : LOWERED,
      duration: seconds * 1000,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== 'web',
    })
    stroke.start()
    return () => stroke.stop()
  }, [scale, move, seconds])
  return <Animated.View style={[styles.swell, { transform: [{ scale }] }]} />
}

interface TempoPacerProps {
  item: PlanItem
  name: string
  pace: Pace
  onCounted: (reps: number) => void
  onClose: () => void
}

export function TempoPacer({ item, name, pace, onCounted, onClose }: TempoPacerProps): ReactElement {
  // Reaching the phone takes a moment, so the count can be corrected once it has stopped.
  const [stoppedAt, setStoppedAt] = useState<number>()
  const beat = useBeat(pace, stoppedAt === undefined)
  const reps = stoppedAt ?? beat.repsDone
  const move = stoppedAt === undefined ? beat.move : 'done'
  const face = move === 'ready'
    ? { figures: `${beat.secondsLeft}`, caption: 'Take the weight', total: PACER_LEAD_IN_SEC, left: beat.secondsLeft }
    : { figures: `${reps}`, caption: `of ${formatReps(item)} reps`, total: pace.reps, left: pace.reps - reps }

  function keepCount(): void {
    onCounted(reps)
    onClose()
  }

  return (
    <Overlay label="Tempo pacer" onClose={onClose}>
      <Stage tone={move === 'ready' ? 'leadIn' : move === 'done' ? 'recovery' : 'still'}>
        <Row><IconButton variant="secondary" icon="close" label="Close the pacer" onPress={onClose} /></Row>
        <Dial word={MOVE_WORDS[move]} {...face}>
          {(move === 'lower' || move === 'lift') && <Swell move={move} seconds={beat.seconds} />}
        </Dial>
        <Stack gap="xl">
          <Stack gap="xs">
            <Text variant="title" center numberOfLines={2} maxScale={STAGE_TEXT_SCALE}>{name}</Text>
            <Text variant="large" center maxScale={STAGE_TEXT_SCALE}>
              {pace.strokes.map(stroke => `${MOVE_WORDS[stroke.move]} for ${stroke.seconds} s`).join(' · ')}
            </Text>
          </Stack>
          {move === 'done'
            ? <CountCheck reps={reps} onChange={setStoppedAt} onKeep={keepCount} />
            : <Button icon="stop" label="Stop" style={styles.big} onPress={() => setStoppedAt(reps)} />}
        </Stack>
      </Stage>
    </Overlay>
  )
}

interface CountCheckProps {
  reps: number
  onChange: (reps: number) => void
  onKeep: () => void
}

function CountCheck({ reps, onChange, onKeep }: CountCheckProps): ReactElement {
  const none = reps === 0
  const step = { variant: 'secondary', size: 56 } as const
  return (
    <Row>
      <IconButton {...step} icon="remove" label="One rep fewer" disabled={none} onPress={() => onChange(reps - 1)} />
      <Button label={`Log ${countOf(reps, 'rep')}`} disabled={none} style={styles.keep} onPress={onKeep} />
      <IconButton {...step} icon="add" label="One rep more" onPress={() => onChange(reps + 1)} />
    </Row>
  )
}
