import { choose } from './dialog-store'

import type { DialogOption } from './dialog-store'

export interface MenuAction extends Omit<DialogOption<never>, 'value'> {
  run: () => unknown
}

/** Shows the actions that apply, and runs the one chosen. */
export async function showMenu(title: string, actions: readonly (MenuAction | false | undefined)[]): Promise<void> {
  const options = actions.flatMap(action => action ? [action] : []).map(({ run, ...row }) => ({ ...row, value: run }))
  const run = await choose({ title, options })
  await run?.()
}
