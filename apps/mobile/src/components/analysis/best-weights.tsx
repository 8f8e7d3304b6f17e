import { highest } from '@workout-plan/core/analysis/trend'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { formatWeight, shownWeight } from '@workout-plan/core/units/weight'
import { useState } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { RowCard } from '@/components/ui/row-card'
import { SectionTitle } from '@/components/ui/section-title'
import { Sheet } from '@/components/ui/sheet'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useDailyBests, useExerciseBests } from '@/hooks/queries/use-analysis'
import { useLibrary } from '@/hooks/queries/use-library'
import { useUnit } from '@/hooks/use-profile'

import { CHART_CARD_HEIGHT } from './chart-card'
import { TrendCard } from './trend-card'

import type { ExerciseBest } from '@/db/analysis'
import type { ReactElement } from 'react'

const RECENT_COUNT = 5

function BestTrend({ exerciseId, name }: { exerciseId: string, name: string }): ReactElement {
  const unit = useUnit()
  const readings = useDailyBests(exerciseId)?.map(({ date, value }) => ({ date, value: shownWeight(value, unit) }))
  const best = readings && highest(readings)
  return best
    ? <TrendCard title={name} readings={readings} headline={best} symbol={unit} />
    : <Skeleton heights={[CHART_CARD_HEIGHT]} />
}

export function BestWeights(): ReactElement | null {
  const unit = useUnit()
  const bests = useExerciseBests()
  const library = useLibrary()
  const [chosenId, setChosenId] = useState<string>()
  const [showsAll, setShowsAll] = useState(false)
  if (!bests || !library)
    return null
  const nameOf = (best: ExerciseBest): string => exerciseName(library, best.exerciseId)
  const chosen = bests.find(best => best.exerciseId === chosenId) ?? bests[0]
  const rowOf = (best: ExerciseBest): ReactElement => (
    <ListRow
      key={best.exerciseId}
      label={nameOf(best)}
      value={formatWeight(best.bestKg, unit)}
      trailing={<Icon name="analytics" color={best === chosen ? 'accent' : 'muted'} />}
      onPress={() => {
        setChosenId(best.exerciseId)
        setShowsAll(false)
      }}
    />
  )
  return (
    <>
      <SectionTitle title="Best weight" />
      {chosen
        ? <BestTrend exerciseId={chosen.exerciseId} name={nameOf(chosen)} />
        : <Text color="secondary">Log a set with a weight to see your bests.</Text>}
      {bests.length > 1 && (
        <RowCard>
          {bests.slice(0, RECENT_COUNT).map(rowOf)}
          {bests.length > RECENT_COUNT && (
            <ListRow label="All exercises" value={String(bests.length)} onPress={() => setShowsAll(true)} />
          )}
        </RowCard>
      )}
      {showsAll && (
        <Sheet title="Best weights" onClose={() => setShowsAll(false)}>
          <View>{[...bests].sort((a, b) => nameOf(a).localeCompare(nameOf(b))).map(rowOf)}</View>
        </Sheet>
      )}
    </>
  )
}
