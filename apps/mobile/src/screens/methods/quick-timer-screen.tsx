import { quickSession } from '@workout-plan/core/methods/quick-start'
import { METHOD_LABELS } from '@workout-plan/core/model/labels'

import { GetReadyChoice } from '@/components/methods/get-ready-choice'
import { MethodGuideButton } from '@/components/methods/method-guide-button'
import { QuickExercises } from '@/components/methods/quick-exercises'
import { QuickSummary } from '@/components/methods/quick-summary'
import { QuickTiming } from '@/components/methods/quick-timing'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/input'
import { Screen } from '@/components/ui/screen'
import { Segmented } from '@/components/ui/segmented'
import { useFormScroll } from '@/hooks/use-covered-field'
import { useQuickStart } from '@/hooks/use-quick-start'
import { useStartWorkout } from '@/hooks/use-start-workout'
import { cueSettingsStore } from '@/stores/cue-settings-store'

import type { ScreenProps } from '@/navigation/routes'
import type { IntervalMethod } from '@workout-plan/core/methods/presets'
import type { ReactElement } from 'react'

const OPTIONS = (['tabata', 'hiit'] as const).map(value => ({ value, label: METHOD_LABELS[value] }))

export function QuickTimerScreen({ route, navigation }: ScreenProps<'QuickTimer'>): ReactElement {
  const method = route.params?.method === 'hiit' ? 'hiit' : 'tabata'
  const form = useQuickStart(method)
  const start = useStartWorkout()
  const scrollRef = useFormScroll()
  const session = quickSession(form.quick)
  const [problem] = Object.values(form.errors)
  const footer = (
    <>
      {problem ? <FieldError message={problem} /> : <GetReadyChoice />}
      <Button
        icon="play"
        label={`Start ${METHOD_LABELS[method]}`}
        disabled={problem !== undefined}
        onPress={() => start({ session, autoStart: { readySec: cueSettingsStore.getState().getReadySec } })}
      />
    </>
  )
  return (
    <Screen
      back
      title="Quick timer"
      actions={<MethodGuideButton method={method} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Segmented<IntervalMethod>
        label="Method"
        options={OPTIONS}
        value={method}
        onChange={chosen => navigation.setParams({ method: chosen })}
      />
      <QuickSummary quick={form.quick} items={session.items} />
      <QuickExercises quick={form.quick} onChange={form.change} />
      <QuickTiming form={form} />
    </Screen>
  )
}
