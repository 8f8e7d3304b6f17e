import { FILTER_OPTIONS } from '@workout-plan/core/finder/filters'
import { daysGuide, GOAL_GUIDES, LEVEL_GUIDES } from '@workout-plan/core/finder/wording'
import { countOf, GOAL_LABELS, LEVEL_LABELS } from '@workout-plan/core/model/labels'
import { GOALS, LEVELS, UNITS } from '@workout-plan/core/model/vocabulary'
import { StyleSheet } from 'react-native'

import { GOAL_ICONS } from '@/components/finder/goal-icons'
import { Card, TappableCard } from '@/components/ui/card'
import { ChoiceCard } from '@/components/ui/choice-card'
import { NumberField } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Segmented } from '@/components/ui/segmented'
import { Text } from '@/components/ui/text'
import { useTheme } from '@/hooks/use-theme'

import type { Goal, Level, Unit } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

export interface OnboardingDraft {
  goal?: Goal
  level?: Level
  daysPerWeek?: number
  unit: Unit
  weight: string
}

export interface StepProps {
  draft: OnboardingDraft
  error?: string
  onChange: (change: Partial<OnboardingDraft>) => void
  onSubmit: () => void
}

const styles = StyleSheet.create({
  day: {
    width: '22%',
    flexGrow: 1,
    maxWidth: '23.5%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    borderWidth: 2,
  },
})

export function GoalStep({ draft, onChange }: StepProps): ReactElement {
  const { largeText } = useTheme()
  return (
    <Stack role="radiogroup" aria-label="Goal">
      {GOALS.map(goal => (
        <ChoiceCard
          key={goal}
          label={GOAL_LABELS[goal]}
          hint={GOAL_GUIDES[goal]}
          icon={largeText ? undefined : GOAL_ICONS[goal]}
          selected={draft.goal === goal}
          onPress={() => onChange({ goal })}
        />
      ))}
    </Stack>
  )
}

export function LevelStep({ draft, onChange }: StepProps): ReactElement {
  return (
    <Stack role="radiogroup" aria-label="Level">
      {LEVELS.map(level => (
        <ChoiceCard
          key={level}
          label={LEVEL_LABELS[level]}
          hint={LEVEL_GUIDES[level]}
          selected={draft.level === level}
          onPress={() => onChange({ level })}
        />
      ))}
    </Stack>
  )
}

export function DaysStep({ draft, onChange }: StepProps): ReactElement {
  const { colors } = useTheme()
  const chosen = { borderColor: colors.accentFill, backgroundColor: colors.accentTint }
  return (
    <>
      <Row role="radiogroup" aria-label="Days a week" wrap justify="center">
        {FILTER_OPTIONS.days.map(days => (
          <TappableCard
            key={days}
            role="radio"
            aria-checked={draft.daysPerWeek === days}
            label={countOf(days, 'day')}
            onPress={() => onChange({ daysPerWeek: days })}
            style={[styles.day, draft.daysPerWeek === days ? chosen : { borderColor: colors.border }]}
          >
            <Text variant="title">{days}</Text>
            <Text variant="caption" color="secondary" maxScale={1.6}>{days === 1 ? 'day' : 'days'}</Text>
          </TappableCard>
        ))}
      </Row>
      <Text aria-live="polite" color="secondary" center>
        {draft.daysPerWeek !== undefined && daysGuide(draft.daysPerWeek, draft.level ?? 'beginner')}
      </Text>
    </>
  )
}

const UNIT_OPTIONS = UNITS.map(unit => ({ value: unit, label: unit }))

export function WeightStep({ draft, error, onChange, onSubmit }: StepProps): ReactElement {
  return (
    <Card>
      <Segmented label="Unit" options={UNIT_OPTIONS} value={draft.unit} onChange={unit => onChange({ unit })} />
      <NumberField
        decimal
        label="Body weight"
        unit={draft.unit}
        placeholder="Optional"
        maxLength={10}
        value={draft.weight}
        error={error}
        onChangeText={weight => onChange({ weight })}
        onSubmitEditing={onSubmit}
      />
    </Card>
  )
}
