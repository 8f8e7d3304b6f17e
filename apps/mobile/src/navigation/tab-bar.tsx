import { StyleSheet, View } from 'react-native'

import { deferred } from '@/components/ui/deferred'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { COLUMN, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { useWorkoutStore } from '@/stores/workout-store'

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'

const WorkoutBar = deferred(async () => (await import('@/components/player/workout-bar')).WorkoutBar)

const TABS = [
  { name: 'Plans', label: 'Plans', icon: 'barbell' },
  { name: 'MyPlans', label: 'My Plans', icon: 'albums' },
  { name: 'Analysis', label: 'Analysis', icon: 'stats-chart' },
  { name: 'News', label: 'News', icon: 'newspaper' },
  { name: 'Profile', label: 'Profile', icon: 'person' },
] as const

const styles = StyleSheet.create({
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
})

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme()
  const current = state.routes[state.index]?.name
  const isWorkingOut = useWorkoutStore(({ workout }) => workout !== undefined)
  return (
    <View style={{ backgroundColor: colors.card, paddingBottom: insets.bottom }}>
      {isWorkingOut && <WorkoutBar />}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const selected = name === current
          const color = selected ? 'text' : 'muted'
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text variant="caption" weight="medium" color={color} maxScale={1.15} numberOfLines={1}>{label}</Text>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}
