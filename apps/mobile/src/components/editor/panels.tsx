import { ExercisePicker } from '@/components/picker/exercise-picker'
import { deferred } from '@/components/ui/deferred'
import { useEditor, useWorkbench } from '@/hooks/use-editor'
import { openSession } from '@/stores/editor-store'

import { ConvertSheet } from './sheets/convert-sheet'
import { FitSheet } from './sheets/fit-sheet'
import { HatfieldSheet } from './sheets/hatfield-sheet'
import { ItemsSheet } from './sheets/items-sheet'
import { SessionSheet } from './sheets/session-sheet'
import { ShortenSheet } from './sheets/shorten-sheet'

import type { Panel } from '@/stores/editor-store'
import type { ReactElement } from 'react'

const ArrangeItems = deferred(async () => (await import('./arrange/arrange-items')).ArrangeItems)
const ArrangeSessions = deferred(async () => (await import('./arrange/arrange-sessions')).ArrangeSessions)

function OpenPanel({ panel }: { panel: Panel }): ReactElement | undefined {
  const { editor } = useWorkbench()
  const session = useEditor(openSession)
  const onClose = (): void => editor.open(undefined)
  switch (panel.kind) {
    case 'picker':
      return (
        <ExercisePicker
          {...panel.request}
          onClose={onClose}
          onPick={(exercises) => {
            onClose()
            panel.request.onPick(exercises)
          }}
        />
      )
    case 'items':
      return <ItemsSheet items={session?.items.filter(item => panel.ids.includes(item.id)) ?? []} onClose={onClose} />
    case 'convert':
      return <ConvertSheet method={panel.method} onClose={onClose} />
    case 'fit':
      return <FitSheet onClose={onClose} />
    case 'hatfield':
      return <HatfieldSheet onClose={onClose} />
    case 'session':
      return session && <SessionSheet session={session} onClose={onClose} />
    case 'shorten':
      return session && <ShortenSheet session={session} onClose={onClose} />
  }
}

export function Panels(): ReactElement {
  const panel = useEditor(state => state.panel)
  const arranging = useEditor(state => state.arranging)
  return (
    <>
      {arranging?.what === 'items' && <ArrangeItems selectedId={arranging.selectedId} />}
      {arranging?.what === 'sessions' && <ArrangeSessions />}
      {panel && <OpenPanel panel={panel} />}
    </>
  )
}
