import { formatCounter } from '@workout-plan/core/timer/places'
import { useDeferredValue, useState } from 'react'
import { View } from 'react-native'

import { UnseenRounds } from '@/components/player/unseen-rounds'
import { IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useScene } from '@/hooks/use-scene'
import { ThemeContext, useTheme } from '@/hooks/use-theme'
import { useWorkout } from '@/stores/workout-store'

import { CueSettingsSheet } from './cue-settings-sheet'
import { Dial } from './dial'
import { AdjustButtons, ContinueButton, IntervalControls } from './interval-controls'
import { IntervalPanel } from './interval-panel'
import { MethodGuideButton } from './method-guide-button'
import { RoundPips } from './round-pips'
import { RoundSheet } from './round-sheet'
import { Stage, useStageRoom } from './stage'

import type { StageTone } from '@/config/stage-tones'
import type { Method } from '@workout-plan/core/model/vocabulary'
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
  done: 'recovery',
}

interface TopBarProps {
  heading: string
  timeLeft: string
  method: Method
  onMinimise: () => void
  onCues: () => void
}

function TopBar({ heading, timeLeft, method, onMinimise, onCues }: TopBarProps): ReactElement {
  return (
    <Row gap="xs">
      <IconButton variant="secondary" icon="chevron-down" label="Show the workout" onPress={onMinimise} />
      <Stack gap="none" grow style={{ marginLeft: 6 }}>
        <Text role="heading" weight="bold" numberOfLines={1} maxScale={1}>{heading}</Text>
        <Text tabular maxScale={1}>{timeLeft}</Text>
      </Stack>
      {method !== 'classic' && <MethodGuideButton method={method} />}
      <IconButton icon="volume-medium-outline" label="Timer cues" onPress={onCues} />
    </Row>
  )
}

/** The running workout's timer, full screen, for a phone that lies on the floor. */
export function IntervalView({ onMinimise }: { onMinimise: () => void }): ReactElement | null {
  const theme = useTheme()
  const room = useStageRoom()
  const scene = useScene()
  const hasUnseenRounds = useWorkout(workout => workout.unconfirmed.length > 0)
  const [showsCues, setShowsCues] = useState(false)
  const [noted, setNoted] = useState<EffortRef>()
  // The colour and the dial change first. Everything around them follows in the next frame.
  const around = useDeferredValue(scene) ?? scene
  if (!scene || !around)
    return null
  const { mood, phase, place: { inner, outer, method } } = around
  return (
    <>
      <Stage tone={TONES[scene.mood]}>
        <TopBar
          heading={room === 'tight' && outer ? formatCounter(outer) : around.heading}
          timeLeft={around.timeLeft}
          method={method}
          onMinimise={onMinimise}
          onCues={() => setShowsCues(true)}
        />
        <RoundPips begun={phase === 'ready' ? inner.at - 1 : inner.at} rounds={inner.of} />
        <View style={{ flex: 1, minHeight: 0 }}>
          <Dial {...scene.dial} />
          {mood !== 'done' && <AdjustButtons />}
        </View>
        {hasUnseenRounds
          ? <ThemeContext value={theme}><UnseenRounds /></ThemeContext>
          : <IntervalPanel scene={around} onNote={setNoted} />}
        {mood === 'done' ? <ContinueButton /> : <IntervalControls paused={mood === 'paused'} />}
      </Stage>
      {showsCues && <CueSettingsSheet onClose={() => setShowsCues(false)} />}
      {noted && <RoundSheet round={noted} onClose={() => setNoted(undefined)} />}
    </>
  )
}
