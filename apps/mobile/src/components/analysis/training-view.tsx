import { useNavigation } from '@react-navigation/native'

import { EmptyState } from '@/components/ui/empty-state'
import { Skeleton } from '@/components/ui/skeleton'
import { useTrainingDays } from '@/hooks/queries/use-analysis'

import { BestWeights } from './best-weights'
import { CHART_CARD_HEIGHT } from './chart-card'
import { WeeklyCard } from './weekly-card'

import type { ReactElement } from 'react'

export function TrainingView(): ReactElement {
  const navigation = useNavigation()
  const days = useTrainingDays()
  if (!days)
    return <Skeleton heights={[CHART_CARD_HEIGHT, CHART_CARD_HEIGHT]} />
  if (days.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Log a workout to see charts"
        hint="Your workouts per week, volume and best weights will appear here."
        action={{ label: 'Go to Plans', onPress: () => navigation.navigate('Home', { screen: 'Plans' }) }}
      />
    )
  }
  return (
    <>
      <WeeklyCard days={days} figure="workouts" />
      {days.some(day => day.volumeKg > 0) && <WeeklyCard days={days} figure="volumeKg" />}
      {days.some(day => day.volumeKg === 0) && <WeeklyCard days={days} figure="minutes" />}
      <BestWeights />
    </>
  )
}
