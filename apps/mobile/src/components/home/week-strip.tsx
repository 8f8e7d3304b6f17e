import { datesOfWeek } from '@workout-plan/core/plan/calendar'

import { DayCapsules } from '@/components/plan/day-capsules'
import { useTrainedDates } from '@/hooks/queries/use-training-record'

import type { DayCapsule } from '@/components/plan/day-capsules'
import type { ReactElement } from 'react'

const TRAINED: DayCapsule = { paint: 'filled', icon: 'checkmark', spoken: 'trained' }
const SUGGESTED: DayCapsule = { paint: 'tinted', icon: 'barbell', spoken: 'session suggested' }
const EMPTY: DayCapsule = { paint: 'plain', spoken: 'no workout' }

export function WeekStrip({ today, suggested }: { today: string, suggested: readonly string[] }): ReactElement {
  const dates = datesOfWeek(today)
  const trained = useTrainedDates(dates[0] ?? today, dates[6] ?? today)
  const days = dates.map((date) => {
    const day = trained?.includes(date) ? TRAINED : suggested.includes(date) ? SUGGESTED : EMPTY
    const outlined = date === today
    return {
      ...day,
      outlined,
      figure: `${Number(date.slice(8))}`,
      spoken: outlined ? `today, ${day.spoken}` : day.spoken,
    }
  })
  return <DayCapsules label="This week" days={days} />
}
