import { createStore } from 'zustand/vanilla'

import type Ionicons from '@expo/vector-icons/Ionicons'

export interface DialogOption<Value> {
  value: Value
  label: string
  hint?: string
  icon?: keyof typeof Ionicons.glyphMap
  danger?: boolean
}

export interface Question<Value> {
  title: string
  message?: string
  options: readonly DialogOption<Value>[]
  cancelLabel?: string
}

interface OpenDialog extends Question<unknown> {
  answer: (value: unknown) => void
}

export const dialogStore = createStore<OpenDialog | null>(() => null)

/** A menu or a question in a sheet. Resolves to undefined when the user cancels. */
export function choose<const Value>(question: Question<Value>): Promise<Value | undefined> {
  dialogStore.getState()?.answer(undefined)
  return new Promise((resolve) => {
    const answer = (value: unknown): void => {
      dialogStore.setState(null, true)
      resolve(value as Value | undefined)
    }
    dialogStore.setState({ ...question, answer }, true)
  })
}

interface Confirmation extends Omit<Question<true>, 'options'> {
  confirmLabel: string
  danger?: boolean
}

export async function askToConfirm({ confirmLabel, danger, ...question }: Confirmation): Promise<boolean> {
  return await choose({ ...question, options: [{ value: true, label: confirmLabel, danger }] }) ?? false
}
