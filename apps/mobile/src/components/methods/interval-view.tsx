import { formatCounter } from '@workout-plan/core/timer/places'
import { sceneOf } from '@workout-plan/core/timer/scene'
import { formatClock } from '@workout-plan/core/units/duration'
import { scriptOfWorkout } from '@workout-plan/core/workout/timer-script'
import { useState } from 'react'
import { View } from 'react-native'

import { UnseenRounds } from '@/components/player/unseen-rounds'
import { IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { ThemeContext, useTheme } from '@/hooks/use-theme'
import { useTimerReading } from '@/hooks/use-timer-reading'
import { useWorkout } from '@/stores/workout-store'

import { CueSettingsSheet } from './cue-settings-sheet'
import { Dial } from './dial'
import { AdjustButtons, IntervalControls } from './interval-controls'
import { IntervalPanel } from './interval-panel'
import { MethodGuideButton } from './method-guide-button'
import { RoundPips } from './round-pips'
import { RoundSheet } from './round-sheet'
import { Stage, useStageRoom } from './stage'

import type { StageTone } from '@/config/stage-tones'
import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { Mood } from '@workout-plan/core/timer/scene'
import type { ReactElement } from 'react'

const TONES: Record<Mood, StageTone> = {
  ready: 'leadIn',
  warmup: 'leadIn',
  main: 'effort',
  rest: 'rest',
  setRest: 'recovery',
  cooldown: 'recovery',
  paused: 'still',
}

/** The running workout's timer, full screen, for a phone that lies on the floor. */
export function IntervalView({ onMinimise }: { onMinimise: () => void }): ReactElement | null {
  const theme = useTheme()
  const room = useStageRoom()
  const workout = useWorkout(running => running)
  const reading = useTimerReading(workout.timer)
  const [showsCues, setShowsCues] = useState(false)
  const [noted, setNoted] = useState<EffortRef>()
  const scene = workout.timer && reading && sceneOf(workout.timer, reading, scriptOfWorkout(workout))
  if (!reading || !scene)
    return null
  const { secondsLeft, phase } = reading
  const { inner, outer, method } = scene.place
  const heading = room === 'tight' && outer ? formatCounter(outer) : scene.heading
  return (
    <>
      <Stage tone={TONES[scene.mood]}>
        <Row gap="xs">
          <IconButton variant="secondary" icon="chevron-down" label="Show the workout" onPress={onMinimise} />
          <Stack gap="none" grow style={{ marginLeft: 6 }}>
            <Text role="heading" weight="bold" numberOfLines={1} maxScale={1}>{heading}</Text>
            <Text tabular maxScale={1}>{`${formatClock(Math.ceil(reading.totalLeftMs / 1000))} left`}</Text>
          </Stack>
          <MethodGuideButton method={method} />
          <IconButton icon="volume-medium-outline" label="Timer cues" onPress={() => setShowsCues(true)} />
        </Row>
        <RoundPips counter={inner} phase={phase} />
        <View style={{ flex: 1, minHeight: 0 }}>
          <Dial
            word={scene.word}
            figures={secondsLeft < 60 ? `${secondsLeft}` : formatClock(secondsLeft)}
            caption={formatCounter(inner)}
            total={Math.ceil(reading.lengthMs / 1000)}
            left={secondsLeft}
          />
          <AdjustButtons />
        </View>
        {workout.unconfirmed.length > 0
          ? <ThemeContext value={theme}><UnseenRounds /></ThemeContext>
          : <IntervalPanel scene={scene} step={reading.step} phase={phase} onNote={setNoted} />}
        <IntervalControls paused={reading.paused} />
      </Stage>
      {showsCues && <CueSettingsSheet onClose={() => setShowsCues(false)} />}
      {noted && <RoundSheet round={noted} onClose={() => setNoted(undefined)} />}
    </>
  )
}
