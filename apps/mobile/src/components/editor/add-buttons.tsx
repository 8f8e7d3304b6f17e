import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { useEditor, useWorkbench } from '@/hooks/use-editor'
import { useTheme } from '@/hooks/use-theme'

import { pickExercises, showAddBlockMenu } from './menus/add-menu'

import type { ReactElement } from 'react'

export function AddButtons(): ReactElement | null {
  const workbench = useWorkbench()
  const { largeText } = useTheme()
  if (useEditor(state => state.sessionId === undefined))
    return null
  return (
    <Row align="stretch">
      <Button
        small
        variant="secondary"
        label={largeText ? 'Block' : 'Add block'}
        aria-label="Add block"
        onPress={() => showAddBlockMenu(workbench)}
      />
      <Button small grow label="Add exercises" onPress={() => pickExercises(workbench)} />
    </Row>
  )
}
