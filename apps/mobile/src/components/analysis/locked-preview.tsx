import { BlurTargetView, BlurView } from 'expo-blur'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { useWallClock } from '@/hooks/use-wall-clock'
import { localDate } from '@/lib/dates'

import { WeeklyCard } from './weekly-card'

import type { ReactElement } from 'react'

const WEEK_MS = 7 * 24 * 60 * 60 * 1000
const SAMPLE_WORKOUTS = [4, 3, 4, 4, 3, 2, 4, 3, 3, 2, 3, 2, 2]

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl, borderRadius: RADIUS.xl, overflow: 'hidden' },
  offer: { alignItems: 'center', alignSelf: 'center', maxWidth: 360, boxShadow: '0 4px 24px rgba(0, 0, 0, 0.2)' },
})

/** Shows made-up figures under the blur, so that nothing of the user's is on screen on the free tier. */
export function LockedPreview({ needsCheck, onUpgrade }: { needsCheck: boolean, onUpgrade: () => void }): ReactElement {
  const { colors, isDark } = useTheme()
  const sampleRef = useRef<View>(null)
  const todayMs = Date.parse(`${useWallClock(localDate)}T12:00`)
  const days = SAMPLE_WORKOUTS.map((workouts, weeksAgo) => ({
    date: localDate(todayMs - weeksAgo * WEEK_MS),
    workouts,
    volumeKg: workouts * (4000 - weeksAgo * 100),
    minutes: workouts * 45,
  }))
  return (
    <View style={styles.frame}>
      <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
        <BlurTargetView ref={sampleRef} style={{ gap: SPACE.md }}>
          <WeeklyCard days={days} figure="volumeKg" still />
          <WeeklyCard days={days} figure="workouts" still />
        </BlurTargetView>
        <BlurView
          blurTarget={sampleRef}
          blurMethod="dimezisBlurView"
          intensity={30}
          tint={isDark ? 'dark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Card style={[styles.offer, { borderWidth: 1, borderColor: colors.border }]}>
        <Icon name={needsCheck ? 'cloud-offline-outline' : 'lock-closed'} size={28} color="secondary" />
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="large" center>
            {needsCheck ? 'A connection is needed' : 'See your progress'}
          </Text>
          <Text variant="small" color="secondary" center>
            {needsCheck
              ? 'Go online to confirm Premium, and your charts return.'
              : 'These charts are samples. Premium shows your own training and body values.'}
          </Text>
        </Stack>
        <Button label={needsCheck ? 'Check now' : 'Upgrade'} style={{ alignSelf: 'stretch' }} onPress={onUpgrade} />
      </Card>
    </View>
  )
}
