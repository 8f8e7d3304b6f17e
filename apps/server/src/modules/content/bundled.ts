import { buildCatalogue } from '@workout-plan/content/catalogue'
import { loadArticles } from '@workout-plan/content/news/articles'
import { CONTENT_KINDS } from '@workout-plan/content/publishing/publication'

import { BUNDLED_CONTENT_DIR } from '../../paths'
import { asStored, changeContent } from './entries'

import type { Context } from '../../context'
import type { ContentKind } from '@workout-plan/content/publishing/publication'

/** The content that ships with a release. */
export type Bundle = Record<ContentKind, readonly { id: string }[]>

export async function loadBundle(): Promise<Bundle> {
  const { exercises, plans } = buildCatalogue()
  return { exercise: exercises, plan: plans, article: await loadArticles(BUNDLED_CONTENT_DIR) }
}

/** Runs at every start. It writes only the release's side of each entry, never an editor's. */
export async function installBundle(context: Context, bundle: Bundle): Promise<void> {
  await changeContent(context, (draft) => {
    for (const kind of CONTENT_KINDS) {
      const shipped = new Map(bundle[kind].map(item => [item.id, asStored(item)]))
      for (const id of new Set([...shipped.keys(), ...draft.all(kind).map(entry => entry.id)]))
        draft.set(kind, id, { bundled: shipped.get(id) ?? null })
    }
  })
}
