import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { COLUMN, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { playerWasOpenStore } from '@/stores/player-view-store'
import { useWorkout } from '@/stores/workout-store'

import { Countdown, phaseWord } from './countdown'
import { Elapsed } from './elapsed'
import { NextLine } from './next-line'

import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
})

const INK = { color: 'onFill', maxScale: 1.2, numberOfLines: 1 } as const

/** The minimised player, above the tabs. */
export function WorkoutBar(): ReactElement {
  const { colors } = useTheme()
  const navigation = useNavigation()
  const name = useWorkout(workout => workout.sessionName)
  const timer = useWorkout(workout => workout.timer)
  const open = (): void => navigation.navigate('Player')

  useEffect(() => {
    if (playerWasOpenStore.getState() && navigation.isFocused())
      navigation.navigate('Player')
  }, [navigation])

  return (
    <Stack style={{ backgroundColor: colors.accentFill }}>
      <Tappable label={`Back to your workout, ${name}`} style={styles.bar} onPress={open}>
        <Icon name="chevron-up" color="onFill" />
        <Stack gap="none" grow>
          <Text {...INK} weight="bold">{timer ? `${phaseWord(timer)} · ${name}` : name}</Text>
          <NextLine color="onFill" />
        </Stack>
        {timer ? <Countdown {...INK} timer={timer} variant="heading" /> : <Elapsed {...INK} variant="large" />}
      </Tappable>
    </Stack>
  )
}
