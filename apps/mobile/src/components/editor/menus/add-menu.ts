import { addExercises, addItems } from '@workout-plan/core/editor/blocks'
import { newBlock, newEasyItems, newItems } from '@workout-plan/core/editor/defaults'
import { suggestFor } from '@workout-plan/core/editor/suggestions'
import { METHOD_GUIDES } from '@workout-plan/core/methods/guides'
import { HIIT_PRESETS, isIntervalMethod } from '@workout-plan/core/methods/presets'
import { LEVEL_LABELS, METHOD_LABELS, ROLE_LABELS } from '@workout-plan/core/model/labels'
import { formatDuration } from '@workout-plan/core/units/duration'

import { showMenu } from '@/stores/action-menu'
import { openSession } from '@/stores/editor-store'

import type { Workbench } from '@/hooks/use-editor'
import type { MenuAction } from '@/stores/action-menu'
import type { Editor } from '@/stores/editor-store'
import type { DraftItem, DraftSession } from '@workout-plan/core/editor/draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Interval } from '@workout-plan/core/methods/presets'
import type { Method } from '@workout-plan/core/model/vocabulary'

/** Changes the open session, and scrolls to the first item that is new, unless it all is. */
export function growSession(editor: Editor, change: (session: DraftSession) => DraftSession): void {
  const known = new Set(openSession(editor.getState())?.items.map(item => item.id))
  editor.editSession(change)
  if (known.size > 0)
    editor.setState(state => ({ revealId: openSession(state)?.items.find(item => !known.has(item.id))?.id }))
}

function suggestionsFor(method: Method, { context, gear }: Workbench): Exercise[] | undefined {
  return isIntervalMethod(method) ? suggestFor('intervals', context, gear) : undefined
}

export function pickExercises(workbench: Workbench): void {
  const { editor, context } = workbench
  const { method } = editor.getState().history.present
  const onPick = (exercises: Exercise[]): void =>
    growSession(editor, session => addExercises(session, method, exercises, context))
  const suggested = suggestionsFor(method, workbench)
  editor.open({ kind: 'picker', request: { title: 'Add exercises', multiple: true, suggested, onPick } })
}

type Build = (picked: Exercise[]) => DraftItem[]

function pickAndAdd(editor: Editor, title: string, build: Build, suggested?: Exercise[]): void {
  const onPick = (exercises: Exercise[]): void => growSession(editor, session => addItems(session, build(exercises)))
  editor.open({ kind: 'picker', request: { title, multiple: true, suggested, onPick } })
}

export function showHiitMenu(apply: (interval: Interval) => void): Promise<void> {
  return showMenu('HIIT preset', HIIT_PRESETS.map(preset => ({
    label: preset.name,
    hint: `${preset.rounds} × ${formatDuration(preset.workSec)} on, ${formatDuration(preset.restSec)} off`
      + ` · ${LEVEL_LABELS[preset.level]}`,
    icon: 'pulse-outline',
    run: () => apply(preset),
  })))
}

export function showAddBlockMenu(workbench: Workbench): Promise<void> {
  const { editor, context, gear } = workbench

  function pickFor(method: Method, interval?: Interval): void {
    const build: Build = picked =>
      interval ? newBlock(method, picked, context, interval) : newItems(method, picked, context)
    pickAndAdd(editor, `${METHOD_LABELS[method]} exercises`, build, suggestionsFor(method, workbench))
  }

  function block(method: Method, icon: MenuAction['icon'], run: () => unknown = () => pickFor(method)): MenuAction {
    return { label: METHOD_LABELS[method], hint: METHOD_GUIDES[method].tagline, icon, run }
  }

  function easy(role: 'warmup' | 'cooldown', icon: MenuAction['icon'], hint: string): MenuAction {
    const build: Build = picked => newEasyItems(role, picked, context.newId)
    const label = ROLE_LABELS[role]
    return { label, hint, icon, run: () => pickAndAdd(editor, label, build, suggestFor(role, context, gear)) }
  }

  return showMenu('Add block', [
    block('tabata', 'timer-outline'),
    block('hiit', 'pulse-outline', () => showHiitMenu(interval => pickFor('hiit', interval))),
    block('hatfield', 'layers-outline', () => editor.open({ kind: 'hatfield' })),
    block('circuit', 'sync-outline'),
    block('supersets', 'link-outline'),
    block('classic', 'barbell-outline'),
    easy('warmup', 'sunny-outline', 'Five easy minutes at the start'),
    easy('cooldown', 'leaf-outline', 'Three easy minutes at the end'),
  ])
}
