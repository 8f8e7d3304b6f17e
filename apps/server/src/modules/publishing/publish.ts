import { isDeepStrictEqual } from 'node:util'

import { checkArticle, checkExercise, checkPlan } from '@workout-plan/content/publishing/check-item'
import { Problems } from '@workout-plan/content/publishing/problems'
import { reviewCataloguePlan } from '@workout-plan/core/coaching/catalogue-review'

import { Refusal } from '../../refusal'
import { asStored, changeContent } from '../content/entries'
import { missingMedia } from '../media/store'

import type { Context } from '../../context'
import type { ContentDraft, Entry } from '../content/entries'
import type { Fields, Publication, PublicationItem, PublicationReply } from '@workout-plan/content/publishing/publication'
import type { Exercise } from '@workout-plan/core/exercise/schema'

type Change = PublicationReply['changes'][number]

/** An editor who only replaces a video still gets a later release's corrections to the cues. */
function differences(fields: Fields, bundled: Fields | null = null): Fields {
  const changed = Object.entries(fields).filter(([name, value]) => !isDeepStrictEqual(value, bundled?.[name]))
  return Object.fromEntries(changed)
}

function outcomeOf(before: Entry | undefined, after: Entry | undefined): Change['outcome'] {
  if (!before)
    return 'new'
  if (before.revision === after?.revision)
    return 'unchanged'
  return after?.listed ? 'changed' : 'withdrawn'
}

class Publisher {
  readonly problems = new Problems()
  readonly changes: Change[] = []
  readonly advice: string[] = []

  constructor(private readonly draft: ContentDraft, private readonly nowMs: number) {}

  /** Plans come last, so that they are checked against the exercises as this publication leaves them. */
  apply({ items, withdrawals }: Publication): void {
    for (const item of items.filter(({ kind }) => kind === 'exercise'))
      this.edit(item, entry => differences(asStored(checkExercise(item, entry?.served)), entry?.bundled))
    for (const item of items.filter(({ kind }) => kind === 'article'))
      this.edit(item, entry => asStored(checkArticle(item, entry?.served, this.nowMs)))
    for (const withdrawal of withdrawals)
      this.withdraw(withdrawal, items)
    const library = new Map(this.draft.all('exercise').map(({ id, served }) => [id, served as Exercise]))
    for (const item of items.filter(({ kind }) => kind === 'plan')) {
      this.edit(item, (entry) => {
        const plan = checkPlan(item, entry?.served, library)
        this.advice.push(...reviewCataloguePlan(plan, library).map(({ message }) => `${item.file}: ${message}`))
        return asStored(plan)
      })
    }
  }

  private edit({ kind, id, file }: PublicationItem, check: (entry?: Entry) => Fields): void {
    try {
      this.record({ kind, id }, { edited: check(this.draft.get(kind, id)), withdrawn: false })
    }
    catch (error) {
      this.problems.add(file, error)
    }
  }

  private withdraw({ kind, id, file }: Publication['withdrawals'][number], items: PublicationItem[]): void {
    const clash = items.find(item => item.kind === kind && item.id === id)
    if (clash)
      this.problems.add(file, `${kind}s: “${id}” is also published by ${clash.file}; remove one of the two`)
    else if (this.draft.get(kind, id))
      this.record({ kind, id }, { withdrawn: true })
    else
      this.problems.add(file, `${kind}s: “${id}” is unknown`)
  }

  private record({ kind, id }: Pick<Entry, 'kind' | 'id'>, change: Partial<Entry>): void {
    const before = this.draft.get(kind, id)
    this.draft.set(kind, id, change)
    this.changes.push({ kind, id, outcome: outcomeOf(before, this.draft.get(kind, id)) })
  }
}

/** All of it goes live in one revision, or none of it does. */
export async function publish(context: Context, publication: Publication): Promise<PublicationReply> {
  return changeContent(context, async (draft, tx) => {
    const publisher = new Publisher(draft, context.now())
    publisher.apply(publication)
    if (publisher.problems.found)
      throw new Refusal(422, 'invalid_content', publisher.problems.toString())
    const missing = await missingMedia(tx, publication.items)
    if (publication.dryRun)
      draft.discard()
    else if (missing.length > 0)
      throw new Refusal(422, 'missing_media', `These files have not been uploaded: ${missing.join(', ')}`)
    return { changes: publisher.changes, advice: publisher.advice, missingMedia: missing }
  })
}
