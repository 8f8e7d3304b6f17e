import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { checkDraft } from '@workout-plan/core/editor/validate'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'

import { nowInstant } from '@/lib/dates'
import { newId } from '@/lib/ids'
import { showMessage } from '@/lib/toast'
import { choose } from '@/stores/dialog-store'
import { dropDraft } from '@/stores/drafts-store'

import { useSaveUserPlan } from './queries/use-user-plans'
import { useAccess } from './use-access'

import type { EditSource } from './use-edit-source'
import type { Editor } from '@/stores/editor-store'
import type { DraftError } from '@workout-plan/core/editor/validate'

function showErrors(editor: Editor, errors: DraftError[]): void {
  const [first] = errors
  const sessionId = first?.sessionId ?? editor.getState().sessionId
  editor.setState({ errors, sessionId, revealId: first?.itemId ?? first?.sessionId ?? first?.field })
}

function askToLeave(): Promise<'keep' | 'discard' | undefined> {
  return choose({
    title: 'Leave without saving?',
    message: 'You can go on with a draft from My Plans.',
    options: [
      { value: 'keep', label: 'Keep as a draft' },
      { value: 'discard', label: 'Discard changes', danger: true },
    ],
    cancelLabel: 'Keep editing',
  })
}

/** Saves the draft and leaves the editor. Any other way out asks first, where there are changes. */
export function useSaveDraft(editor: Editor, source: EditSource): { save: () => void, isSaving: boolean } {
  const { subject, saved, wish } = source
  const navigation = useNavigation()
  const { demand } = useAccess()
  const { mutate, isPending, isSuccess } = useSaveUserPlan()
  const [id] = useState(() => saved?.id ?? newId())
  const hasChanges = useStore(editor, state => state.history.past.length > 0)

  usePreventRemove(hasChanges && !isSuccess, async ({ data }) => {
    const answer = await askToLeave()
    if (answer === 'discard')
      dropDraft(subject)
    if (answer)
      navigation.dispatch(data.action)
  })

  useEffect(() => {
    if (isSuccess && subject.planId === undefined)
      navigation.navigate('Home', { screen: 'MyPlans' }, { pop: true })
    else if (isSuccess)
      navigation.goBack()
  }, [isSuccess, navigation, subject.planId])

  function onSuccess(): void {
    dropDraft(subject)
    showMessage('Plan saved')
  }

  function save(): void {
    Keyboard.dismiss()
    const updatedAt = nowInstant()
    const sourcePlanId = saved?.sourcePlanId ?? subject.copyOf
    const identity = { id, sourcePlanId, createdAt: saved?.createdAt ?? updatedAt, updatedAt }
    const checked = checkDraft(editor.getState().history.present, identity)
    if (!checked.ok)
      showErrors(editor, checked.errors)
    else if (demand(wish))
      mutate(checked.plan, { onSuccess })
  }

  return { save, isSaving: isPending || isSuccess }
}
