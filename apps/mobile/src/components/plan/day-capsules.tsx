import { WEEKDAYS } from '@workout-plan/core/plan/calendar'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { IconName } from '@/components/ui/icon'
import type { ReactElement } from 'react'

const PAINTS = {
  filled: { fill: 'accentFill', ink: 'onFill' },
  tinted: { fill: 'accentTint', ink: 'accent' },
  plain: { fill: 'card', ink: 'secondary' },
} as const

export interface DayCapsule {
  paint: keyof typeof PAINTS
  icon?: IconName
  figure?: string
  outlined?: boolean
  /** Follows the weekday, for screen readers. */
  spoken: string
}

const styles = StyleSheet.create({
  week: { gap: 6 },
  capsule: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  mark: { height: 18, justifyContent: 'center' },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
})

/** Seven days, Monday first. */
export function DayCapsules({ label, days }: { label: string, days: readonly DayCapsule[] }): ReactElement {
  const { colors } = useTheme()
  return (
    <Row role="group" aria-label={label} align="stretch" style={styles.week}>
      {days.map(({ paint, icon, figure, outlined, spoken }, index) => {
        const { fill, ink } = PAINTS[paint]
        const weekday = WEEKDAYS[index] ?? ''
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={`${weekday}: ${spoken}`}
            style={[styles.capsule, { backgroundColor: colors[fill], borderColor: colors[outlined ? 'text' : fill] }]}
          >
            <Text variant="caption" weight="medium" color={ink} maxScale={1.2}>{weekday.slice(0, 2)}</Text>
            {figure && (
              <Text weight="bold" color={paint === 'plain' ? 'text' : ink} maxScale={1.2} tabular>{figure}</Text>
            )}
            <View style={styles.mark}>
              {icon
                ? <Icon name={icon} size={16} color={ink} />
                : <View style={[styles.dot, { backgroundColor: colors.muted }]} />}
            </View>
          </View>
        )
      })}
    </Row>
  )
}
