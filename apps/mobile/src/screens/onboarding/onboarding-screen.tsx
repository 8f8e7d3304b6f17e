import { LIMITS } from '@workout-plan/core/model/limits'
import { readWeight } from '@workout-plan/core/units/typed-number'
import { useEffect, useRef, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

import { DaysStep, GoalStep, LevelStep, WeightStep } from '@/components/onboarding/steps'
import { Button, IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { putBodyEntries } from '@/db/body-entries'
import { db } from '@/db/database'
import { useWrite } from '@/hooks/queries/use-stored'
import { useUnit } from '@/hooks/use-profile'
import { localDate, nowInstant } from '@/lib/dates'
import { newId } from '@/lib/ids'
import { changeProfile } from '@/stores/profile-store'

import type { OnboardingDraft } from '@/components/onboarding/steps'
import type { ReactElement } from 'react'
import type { ScrollView } from 'react-native'

const STEPS = [
  { asks: 'goal', Body: GoalStep, question: 'What are you training for?', hint: 'You can change this at any time.' },
  { asks: 'level', Body: LevelStep, question: 'Where are you starting?', hint: 'If in doubt, take the lower level.' },
  {
    asks: 'daysPerWeek',
    Body: DaysStep,
    question: 'How many days a week?',
    hint: 'Choose what you can keep up in a busy week.',
  },
  {
    asks: 'unit',
    Body: WeightStep,
    question: 'Kilograms or pounds?',
    hint: 'Add your body weight too, if you want to follow it from today.',
  },
] as const

async function saveAnswers({ weightKg, draft }: { weightKg?: number, draft: OnboardingDraft }): Promise<void> {
  // A complete profile closes this screen, so the weight goes first.
  if (weightKg !== undefined)
    await putBodyEntries(db, [{ id: newId(), date: localDate(), weightKg, updatedAt: nowInstant() }])
  changeProfile({ goal: draft.goal, level: draft.level, daysPerWeek: draft.daysPerWeek, unit: draft.unit })
}

export function OnboardingScreen(): ReactElement {
  const unit = useUnit()
  const [draft, setDraft] = useState<OnboardingDraft>({ unit, weight: '' })
  const [index, setIndex] = useState(0)
  const [error, setError] = useState<string>()
  const scrollRef = useRef<ScrollView>(null)
  const save = useWrite(['body'], saveAnswers)
  const { asks, Body, question, hint } = STEPS[index] ?? STEPS[0]
  const isLast = index === STEPS.length - 1

  useEffect(() => {
    if (index === 0 || Platform.OS !== 'android')
      return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1)
      return true
    })
    return () => subscription.remove()
  }, [index])

  // The message appears under the field, where the keyboard or the footer would hide it.
  useEffect(() => {
    if (error)
      scrollRef.current?.scrollToEnd()
  }, [error])

  function change(answer: Partial<OnboardingDraft>): void {
    setDraft({ ...draft, ...answer })
    setError(undefined)
  }

  function finish(): void {
    const weight = readWeight(draft.weight, draft.unit, LIMITS.bodyKg)
    if (weight.ok)
      save.mutate({ weightKg: weight.value, draft })
    else
      setError(weight.message)
  }

  return (
    <Screen
      key={index}
      scrollRef={scrollRef}
      bar={(
        <Stack gap="sm" style={{ paddingVertical: SPACE.sm }}>
          <Text variant="caption" weight="medium" color="secondary">{`Step ${index + 1} of ${STEPS.length}`}</Text>
          <ProgressBar label="Set-up" value={index + 1} max={STEPS.length} />
        </Stack>
      )}
      footer={(
        <Row gap="md">
          {index > 0 && (
            <IconButton
              label="Back"
              icon="chevron-back"
              variant="secondary"
              size={52}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Button
            grow
            label={isLast ? 'Show my plans' : 'Next'}
            disabled={draft[asks] === undefined}
            busy={save.isPending}
            onPress={isLast ? finish : () => setIndex(index + 1)}
          />
        </Row>
      )}
    >
      <Stack gap="xs" style={{ marginBottom: SPACE.sm }}>
        <Text role="heading" aria-level={1} variant="display">{question}</Text>
        <Text color="secondary">{hint}</Text>
      </Stack>
      <Body draft={draft} error={error} onChange={change} onSubmit={finish} />
    </Screen>
  )
}
