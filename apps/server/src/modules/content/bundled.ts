import { buildCatalogue } from '@workout-plan/content/catalogue'

import { changeContent } from './entries'

import type { Context } from '../../context'
import type { ContentKind, Fields } from '../../db/schema'

/** The content that ships with a release. */
export type Bundle = Record<ContentKind, readonly { id: string }[]>

export async function loadBundle(): Promise<Bundle> {
  const { exercises, plans } = buildCatalogue()
  return { exercise: exercises, plan: plans, article: [] }
}

/** Runs at every start. It writes only the release's side of each entry, never an editor's. */
export async function installBundle(context: Context, bundle: Bundle): Promise<void> {
  await changeContent(context, (draft) => {
    for (const kind of ['exercise', 'plan', 'article'] as const) {
      // Through JSON, so that it compares equal to its stored self.
      const shipped = new Map(bundle[kind].map(item => [item.id, JSON.parse(JSON.stringify(item)) as Fields]))
      for (const id of new Set([...shipped.keys(), ...draft.all(kind).map(entry => entry.id)]))
        draft.set(kind, id, { bundled: shipped.get(id) ?? null })
    }
  })
}
