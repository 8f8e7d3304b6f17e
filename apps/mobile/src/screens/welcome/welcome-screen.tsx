import { Image } from 'expo-image'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useSignIn } from '@/hooks/use-sign-in'
import { useTheme } from '@/hooks/use-theme'

import appIcon from '../../../assets/icon.png'

import type { ReactElement } from 'react'

const PROMISES = [
  { icon: 'compass-outline', title: 'A plan that fits', hint: 'For your goal, level and week, with the reasons why.' },
  { icon: 'timer-outline', title: 'Coached set by set', hint: 'HIIT, Tabata and Hatfield timers. One tap logs a set.' },
  { icon: 'create-outline', title: 'Yours to build', hint: 'Make your own plan in minutes. It all works offline.' },
] as const

export function WelcomeScreen(): ReactElement {
  const { colors } = useTheme()
  const { mutate: signIn, isPending, variables: intent } = useSignIn()
  return (
    <Screen
      footer={(
        <>
          <Button
            label="Create account"
            busy={isPending && intent === 'signup'}
            disabled={isPending}
            onPress={() => signIn('signup')}
          />
          <Button
            label="Sign in"
            variant="secondary"
            busy={isPending && intent === 'signin'}
            disabled={isPending}
            onPress={() => signIn('signin')}
          />
        </>
      )}
    >
      <Stack gap="xxl" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Row gap="md">
          <Image accessibilityLabel="" source={appIcon} style={{ width: 48, height: 48, borderRadius: RADIUS.lg }} />
          <Text variant="heading">Workout Plan</Text>
        </Row>
        <Text role="heading" aria-level={1} variant="display">Walk into the gym knowing what to do.</Text>
        <Stack gap="lg">
          {PROMISES.map(({ icon, title, hint }) => (
            <Row key={title} gap="lg">
              <View style={{ padding: SPACE.md, borderRadius: RADIUS.pill, backgroundColor: colors.accentTint }}>
                <Icon name={icon} size={24} color="accent" />
              </View>
              <Stack gap="none" grow>
                <Text weight="bold">{title}</Text>
                <Text variant="small" color="secondary">{hint}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
        <Text variant="small" color="secondary">
          New accounts get 7 days of Premium free. No payment details needed.
        </Text>
      </Stack>
    </Screen>
  )
}
