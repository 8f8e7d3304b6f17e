import { hasWorkToConvert } from '@workout-plan/core/editor/convert'
import { METHOD_GUIDES } from '@workout-plan/core/methods/guides'
import { METHOD_LABELS } from '@workout-plan/core/model/labels'
import { METHODS } from '@workout-plan/core/model/vocabulary'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip, ChipStrip } from '@/components/ui/chip'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useEditor, useFieldError, useWorkbench } from '@/hooks/use-editor'
import { choose } from '@/stores/dialog-store'

import { NameField } from './name-field'
import { RevealTarget } from './reveal-target'

import type { Editor } from '@/stores/editor-store'
import type { ReactElement } from 'react'

async function changeMethod(editor: Editor): Promise<void> {
  const draft = editor.getState().history.present
  const method = await choose({
    title: 'Training method',
    message: 'It sets the numbers for new exercises.',
    options: METHODS.map(value => ({
      value,
      label: METHOD_LABELS[value],
      hint: METHOD_GUIDES[value].tagline,
      icon: value === draft.method ? 'checkmark-circle' : 'ellipse-outline',
    })),
  })
  if (!method || method === draft.method)
    return
  if (hasWorkToConvert(draft))
    editor.open({ kind: 'convert', method })
  else
    editor.edit(current => ({ ...current, method }))
}

function ResumedNotice(): ReactElement {
  const { editor } = useWorkbench()
  return (
    <Card fill="accentTint" role="status" style={{ paddingVertical: SPACE.xs, paddingRight: 0 }}>
      <Row justify="space-between">
        <Text variant="small">Your unsaved changes are back.</Text>
        <Button small variant="link" label="Discard" aria-label="Discard unsaved changes" onPress={editor.undo} />
      </Row>
    </Card>
  )
}

export function PlanHeader(): ReactElement {
  const { editor } = useWorkbench()
  const name = useEditor(state => state.history.present.name)
  const method = useEditor(state => state.history.present.method)
  const isResumed = useEditor(state => state.isResumed)
  const hasItems = useEditor(state => state.history.present.sessions.some(session => session.items.length > 0))
  const error = useFieldError('name')
  return (
    <Stack gap="xs">
      {isResumed && <ResumedNotice />}
      <RevealTarget revealId="name">
        <NameField
          label="Plan name"
          variant="title"
          value={name}
          error={error}
          onChangeText={text => editor.edit(draft => ({ ...draft, name: text }), 'name')}
        />
      </RevealTarget>
      <ChipStrip>
        <Chip
          role="button"
          icon="chevron-down"
          label={`Method: ${METHOD_LABELS[method]}`}
          onPress={() => changeMethod(editor)}
        />
        {hasItems && (
          <Chip
            role="button"
            icon="barbell-outline"
            label="Fit my equipment"
            onPress={() => editor.open({ kind: 'fit' })}
          />
        )}
      </ChipStrip>
    </Stack>
  )
}
