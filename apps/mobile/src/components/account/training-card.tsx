import { countOf, GOAL_LABELS, LEVEL_LABELS } from '@workout-plan/core/model/labels'
import { LIMITS } from '@workout-plan/core/model/limits'
import { GOALS, LEVELS } from '@workout-plan/core/model/vocabulary'

import { Divider } from '@/components/ui/layout'
import { useAnswers } from '@/hooks/use-profile'
import { changeProfile } from '@/stores/profile-store'

import { ChoiceRow } from './choice-row'
import { RowCard } from './row-card'

import type { ReactElement } from 'react'

const GOAL_OPTIONS = GOALS.map(value => ({ value, label: GOAL_LABELS[value] }))
const LEVEL_OPTIONS = LEVELS.map(value => ({ value, label: LEVEL_LABELS[value] }))
const DAY_OPTIONS = Array.from({ length: LIMITS.daysPerWeek.max }, (_, index) => (
  { value: index + 1, label: countOf(index + 1, 'day') }
))

export function TrainingCard(): ReactElement {
  const answers = useAnswers()
  return (
    <RowCard title="Training">
      <ChoiceRow
        icon="flag-outline"
        label="Goal"
        options={GOAL_OPTIONS}
        value={answers.goal}
        onChange={goal => changeProfile({ goal })}
      />
      <Divider />
      <ChoiceRow
        icon="trending-up-outline"
        label="Level"
        options={LEVEL_OPTIONS}
        value={answers.level}
        onChange={level => changeProfile({ level })}
      />
      <Divider />
      <ChoiceRow
        icon="calendar-outline"
        label="Days per week"
        options={DAY_OPTIONS}
        value={answers.daysPerWeek}
        onChange={daysPerWeek => changeProfile({ daysPerWeek })}
      />
    </RowCard>
  )
}
