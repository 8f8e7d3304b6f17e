import { catalogueReplySchema, newsReplySchema } from '@workout-plan/core/api/schema'
import { and, desc, eq, gt, lte, ne, sql } from 'drizzle-orm'
import { z } from 'zod'

import { content } from '../../db/schema'
import { compressJson, sendCompressed } from '../../http/compressed'
import { perAccount } from '../../http/request-limits'
import { AS_MEMBER, requireAccount } from '../auth/guards'

import type { CatalogueReply, NewsReply } from '@workout-plan/core/api/schema'
import type { Context, Routes } from '../../context'
import type { Database } from '../../db/open'
import type { Fields } from '../../db/schema'
import type { Compressed } from '../../http/compressed'

const MAX_ARTICLES = 100
const IN_CATALOGUE = ne(content.kind, 'article')
const sinceField = z.string().regex(/^\d{1,15}$/, 'Use the revision of an earlier reply').transform(Number)

type Untyped<Reply> = Record<keyof Reply, unknown>

/** In ascending order. */
async function revisionsInUse(db: Database): Promise<number[]> {
  const rows = await db.selectDistinct({ revision: content.revision })
    .from(content)
    .where(IN_CATALOGUE)
    .orderBy(content.revision)
  return rows.map(row => row.revision)
}

async function catalogueSince(db: Database, since: number, revision: number): Promise<Untyped<CatalogueReply>> {
  const entries = await db.select({ kind: content.kind, id: content.id, listed: content.listed, served: content.served })
    .from(content)
    .where(and(IN_CATALOGUE, gt(content.revision, since)))
    .orderBy(content.id)
  const plans = entries.filter(entry => entry.kind === 'plan')
  return {
    revision,
    complete: since === 0,
    exercises: entries.filter(entry => entry.kind === 'exercise').map(entry => entry.served),
    plans: plans.filter(plan => plan.listed).map(plan => plan.served),
    withdrawnPlanIds: plans.filter(plan => !plan.listed).map(plan => plan.id),
  }
}

/** An article dated in the future waits for its day. */
async function news({ db, now }: Context): Promise<Untyped<NewsReply>> {
  const publishedAt = sql`(${content.served} ->> 'publishedAt')::timestamptz`
  const entries = await db.select({ served: content.served })
    .from(content)
    .where(and(eq(content.kind, 'article'), content.listed, lte(publishedAt, new Date(now()).toISOString())))
    .orderBy(desc(publishedAt), content.id)
    .limit(MAX_ARTICLES)
  return { articles: entries.map((entry): Fields => entry.served) }
}

/** Each reply is built and compressed once a revision, however many apps ask at the same time. */
function catalogueCache(db: Database): (since: number) => Promise<Compressed> {
  let cache = { revision: 0, replies: new Map<number, Promise<Compressed>>() }
  return async (since) => {
    const revisions = await revisionsInUse(db)
    const revision = revisions.at(-1) ?? 0
    if (cache.revision !== revision)
      cache = { revision, replies: new Map() }
    const { replies } = cache
    // A revision from before the oldest or after the newest gets the whole catalogue.
    const base = since > revision ? 0 : revisions.findLast(known => known <= since) ?? 0
    const reply = replies.get(base) ?? catalogueSince(db, base, revision).then(compressJson)
    replies.set(base, reply)
    return reply.catch((error: unknown) => {
      replies.delete(base)
      throw error
    })
  }
}

export const contentRoutes: Routes = async (app, context) => {
  const catalogue = catalogueCache(context.db)
  const config = { rateLimit: perAccount(60, context.settings) }
  app.addHook('onRequest', requireAccount(context))

  app.get('/catalogue', {
    config,
    schema: {
      summary: 'Plans and exercises: all, or those changed since a revision',
      security: AS_MEMBER,
      querystring: z.object({ since: sinceField.optional() }),
      response: { 200: catalogueReplySchema },
    },
  }, async (request, reply) => sendCompressed(reply, await catalogue(request.query.since ?? 0)))

  app.get('/news', {
    config,
    schema: { summary: `The newest ${MAX_ARTICLES} articles`, security: AS_MEMBER, response: { 200: newsReplySchema } },
  }, async (_request, reply) => sendCompressed(reply, await compressJson(await news(context))))
}
