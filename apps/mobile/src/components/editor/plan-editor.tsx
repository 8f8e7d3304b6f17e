import { GEAR } from '@workout-plan/core/model/vocabulary'
import { useRef, useState } from 'react'
import { View } from 'react-native'

import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useTrainingSettings } from '@/hooks/queries/use-training-settings'
import { useCoveredField } from '@/hooks/use-covered-field'
import { WorkbenchContext } from '@/hooks/use-editor'
import { useAnswers } from '@/hooks/use-profile'
import { useSaveDraft } from '@/hooks/use-save-draft'
import { newId } from '@/lib/ids'
import { createEditor } from '@/stores/editor-store'

import { AddButtons } from './add-buttons'
import { EditorBar } from './editor-bar'
import { Panels } from './panels'
import { PlanCheck } from './plan-check'
import { PlanHeader } from './plan-header'
import { SessionEditor } from './session-editor'
import { SessionTabs } from './session-tabs'

import type { EditSource } from '@/hooks/use-edit-source'
import type { Workbench } from '@/hooks/use-editor'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { ReactElement } from 'react'
import type { ScrollView } from 'react-native'

const EXERCISE_HEADING_HEIGHT = 80

export function PlanEditor({ source, library }: { source: EditSource, library: ExerciseLibrary }): ReactElement {
  const [editor] = useState(() => createEditor(source.subject, source.makeBase()))
  const { save, isSaving } = useSaveDraft(editor, source)
  const { goal, level } = useAnswers()
  const gear = useTrainingSettings()?.gear ?? GEAR
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  const scrollTo: Workbench['scrollTo'] = (view, roomAbove = SPACE.giant) => {
    if (contentRef.current)
      view.measureLayout(contentRef.current, (_, top) => scrollRef.current?.scrollTo({ y: top - roomAbove }))
  }

  useCoveredField((field) => {
    const { panel, arranging } = editor.getState()
    if (!panel && !arranging)
      scrollTo(field, EXERCISE_HEADING_HEIGHT)
  })

  return (
    <WorkbenchContext value={{ editor, context: { library, goal, level, newId }, gear, scrollTo }}>
      <Screen bar={<EditorBar onSave={save} isSaving={isSaving} />} footer={<AddButtons />} scrollRef={scrollRef}>
        <View ref={contentRef} style={{ gap: SPACE.md }}>
          <PlanHeader />
          {source.subject.copyOf !== undefined && (
            <Text variant="small" color="secondary">A copy repeats week 1, without later phases.</Text>
          )}
          <SessionTabs />
          <SessionEditor />
          <PlanCheck />
        </View>
      </Screen>
      <Panels />
    </WorkbenchContext>
  )
}
