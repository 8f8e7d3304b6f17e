import { useNavigation } from '@react-navigation/native'

import { Button, IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { useEditor, useWorkbench } from '@/hooks/use-editor'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement } from 'react'

export function UndoRedo(): ReactElement {
  const { editor } = useWorkbench()
  const canUndo = useEditor(state => state.history.past.length > 0)
  const canRedo = useEditor(state => state.history.future.length > 0)
  return (
    <Row gap="none">
      <IconButton prompt label="Undo" icon="arrow-undo-outline" disabled={!canUndo} onPress={editor.undo} />
      <IconButton prompt label="Redo" icon="arrow-redo-outline" disabled={!canRedo} onPress={editor.redo} />
    </Row>
  )
}

export function EditorBar({ onSave, isSaving }: { onSave: () => void, isSaving: boolean }): ReactElement {
  const navigation = useNavigation()
  const { largeText } = useTheme()
  const cancel = { label: 'Cancel', variant: 'secondary', onPress: () => navigation.goBack() } as const
  return (
    <Row justify="space-between">
      {largeText ? <IconButton icon="close" {...cancel} /> : <Button small {...cancel} />}
      <UndoRedo />
      <Button small label="Save" disabled={isSaving} onPress={onSave} />
    </Row>
  )
}
