import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { Editor, EditorState } from '@/stores/editor-store'
import type { EditContext } from '@workout-plan/core/editor/draft'
import type { Gear } from '@workout-plan/core/model/vocabulary'
import type { View } from 'react-native'

/** What every part of the editor works with. It does not change with the draft. */
export interface Workbench {
  editor: Editor
  context: EditContext
  gear: readonly Gear[]
  scrollTo: (view: Pick<View, 'measureLayout'>, roomAbove?: number) => void
}

export const WorkbenchContext = createContext<Workbench | undefined>(undefined)

export function useWorkbench(): Workbench {
  const workbench = use(WorkbenchContext)
  if (!workbench)
    throw new Error('This belongs inside the plan editor')
  return workbench
}

export function useEditor<Slice>(select: (state: EditorState) => Slice): Slice {
  return useStore(useWorkbench().editor, select)
}

/** The last Save's error at a field of the plan, or of one of its sessions. */
export function useFieldError(field: string, sessionId?: string): string | undefined {
  return useEditor(({ errors }) =>
    errors.find(error => error.field === field && error.sessionId === sessionId && !error.itemId)?.message)
}
