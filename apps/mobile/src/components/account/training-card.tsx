import { GOAL_GUIDES, LEVEL_GUIDES } from '@workout-plan/core/finder/wording'
import { countOf, GOAL_LABELS, LEVEL_LABELS } from '@workout-plan/core/model/labels'
import { LIMITS } from '@workout-plan/core/model/limits'
import { GOALS, LEVELS } from '@workout-plan/core/model/vocabulary'
import { useState } from 'react'

import { deferred } from '@/components/ui/deferred'
import { Divider } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { RowCard } from '@/components/ui/row-card'
import { useAnswers } from '@/hooks/use-profile'
import { changeProfile } from '@/stores/profile-store'

import { ChoiceRow } from './choice-row'

import type { ReactElement } from 'react'

const GearSheet = deferred(async () => (await import('@/components/plan/gear-sheet')).GearSheet)
const CueSheet = deferred(async () => (await import('@/components/methods/cue-settings-sheet')).CueSettingsSheet)

const GOAL_OPTIONS = GOALS.map(value => ({ value, label: GOAL_LABELS[value], hint: GOAL_GUIDES[value] }))
const LEVEL_OPTIONS = LEVELS.map(value => ({ value, label: LEVEL_LABELS[value], hint: LEVEL_GUIDES[value] }))
const DAY_OPTIONS = Array.from({ length: LIMITS.daysPerWeek.max }, (_, index) => (
  { value: index + 1, label: countOf(index + 1, 'day') }
))

export function TrainingCard(): ReactElement {
  const answers = useAnswers()
  const [sheet, setSheet] = useState<'gear' | 'cues'>()
  return (
    <RowCard>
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
      <Divider />
      <ListRow icon="barbell-outline" label="My equipment" onPress={() => setSheet('gear')} />
      <Divider />
      <ListRow icon="volume-medium-outline" label="Timer cues" onPress={() => setSheet('cues')} />
      {sheet === 'gear' && <GearSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'cues' && <CueSheet onClose={() => setSheet(undefined)} />}
    </RowCard>
  )
}
