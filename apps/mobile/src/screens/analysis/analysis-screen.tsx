import { useState } from 'react'

import { TrainingView } from '@/components/analysis/training-view'
import { deferred } from '@/components/ui/deferred'
import { Screen } from '@/components/ui/screen'
import { Segmented } from '@/components/ui/segmented'
import { useAccess } from '@/hooks/use-access'
import { useSubscription } from '@/hooks/use-subscription'

import type { ReactElement } from 'react'

const BodyView = deferred(async () => (await import('@/components/analysis/body-view')).BodyView)
const LockedPreview = deferred(async () => (await import('@/components/analysis/locked-preview')).LockedPreview)

const VIEWS = [{ value: 'training', label: 'Training' }, { value: 'body', label: 'Body' }] as const

export function AnalysisScreen(): ReactElement {
  const { allows, demand } = useAccess()
  const { needsCheck } = useSubscription()
  const [view, setView] = useState<'training' | 'body'>('training')
  if (!allows({ to: 'analyse' })) {
    return (
      <Screen title="Analysis">
        <LockedPreview needsCheck={needsCheck} onUpgrade={() => demand({ to: 'analyse' })} />
      </Screen>
    )
  }
  return (
    <Screen title="Analysis">
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'training' ? <TrainingView /> : <BodyView />}
    </Screen>
  )
}
