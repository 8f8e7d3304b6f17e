import { itemOf } from '@workout-plan/core/workout/workout'

import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { useTheme } from '@/hooks/use-theme'
import { choose } from '@/stores/dialog-store'
import { dispatchWorkout, runningWorkout } from '@/stores/workout-store'

import { grid } from './set-grid'

import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { ReactElement } from 'react'

async function offerRemoval(ref: EffortRef, setName: string, detail: string): Promise<void> {
  const workout = runningWorkout()
  const isOnly = workout && itemOf(workout, ref.itemId)?.sets === 1
  const label = isOnly ? 'Skip this exercise today' : 'Remove this set today'
  const options = [{ value: true, label, icon: 'trash-outline', danger: true }] as const
  if (await choose({ title: setName, message: detail, options }))
    dispatchWorkout(isOnly ? { type: 'skip', itemId: ref.itemId, skipped: true } : { type: 'removeSet', ref })
}

interface SetLeadProps {
  effort: EffortRef
  setName: string
  /** Beside the number: last time's set, or a timed set's rounds. */
  text: string
  /** The same in full, for a screen reader and the set's menu. */
  detail: string
  /** Has no inputs beside it, so it keeps its line with large text too. */
  short?: boolean
}

export function SetLead({ effort, setName, text, detail, short }: SetLeadProps): ReactElement {
  const { largeText } = useTheme()
  return (
    <Tappable
      label={`Options for ${setName}. ${detail}`}
      style={[grid.lead, largeText && !short && grid.ownLine]}
      onPress={() => void offerRemoval(effort, setName, detail)}
    >
      <Text weight="bold" tabular center style={grid.number}>
        {`${largeText && !short ? 'Set ' : ''}${effort.setIndex + 1}`}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={2}>
        {largeText && !short ? ` · ${text}` : text}
      </Text>
    </Tappable>
  )
}
