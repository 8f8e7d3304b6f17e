import { convertDraft } from '@workout-plan/core/editor/convert'
import { METHOD_LABELS } from '@workout-plan/core/model/labels'

import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useEditor, useWorkbench } from '@/hooks/use-editor'

import { ChangeList } from './change-list'

import type { Draft } from '@workout-plan/core/editor/draft'
import type { Method } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

export function ConvertSheet({ method, onClose }: { method: Method, onClose: () => void }): ReactElement {
  const { editor, context } = useWorkbench()
  const draft = useEditor(state => state.history.present)
  const proposal = convertDraft(draft, method, context)

  function take(next: Draft): void {
    editor.edit(() => next)
    onClose()
  }

  const actions = (
    <>
      <Button grow variant="secondary" label="Keep them" onPress={() => take({ ...draft, method })} />
      <Button grow label="Convert" onPress={() => take(proposal)} />
    </>
  )
  return (
    <Sheet title={`Convert to ${METHOD_LABELS[method]}?`} onClose={onClose} actions={actions}>
      <Text variant="small" color="secondary" center>
        Your exercises can take the numbers below, or keep their own. Warm-ups and notes stay either way.
      </Text>
      <ChangeList draft={draft} proposal={proposal} />
    </Sheet>
  )
}
