import { useEffect, useRef } from 'react'
import { View } from 'react-native'

import { useEditor, useWorkbench } from '@/hooks/use-editor'

import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

/** Scrolls itself into view when the editor asks for it: a first error, a new exercise, the subject of some advice. */
export function RevealTarget({ revealId, ...view }: ViewProps & { revealId: string }): ReactElement {
  const { editor, scrollTo } = useWorkbench()
  const isWanted = useEditor(state => state.revealId === revealId)
  const viewRef = useRef<View>(null)
  useEffect(() => {
    if (!isWanted || !viewRef.current)
      return
    scrollTo(viewRef.current)
    editor.setState({ revealId: undefined })
  }, [isWanted, editor, scrollTo])
  return <View ref={viewRef} collapsable={false} {...view} />
}
