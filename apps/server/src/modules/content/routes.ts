import { catalogueReplySchema, newsReplySchema } from '@workout-plan/core/api/schema'
import { and, eq, gt, ne } from 'drizzle-orm'
import { z } from 'zod'

import { content } from '../../db/schema'
import { compressJson, sendCompressed } from '../../http/compressed'
import { perAccount } from '../../http/request-limits'
import { AS_MEMBER, requireAccount } from '../auth/guards'

import type { Routes } from '../../context'
import type { Database } from '../../db/open'
import type { Compressed } from '../../http/compressed'
import type { Fields } from '@workout-plan/content/publishing/publication'
import type { CatalogueReply, NewsReply } from '@workout-plan/core/api/schema'
import type { SQL } from 'drizzle-orm'

const MAX_ARTICLES = 100
const IN_CATALOGUE = ne(content.kind, 'article')
const IN_NEWS = eq(content.kind, 'article')
const sinceField = z.string().regex(/^\d{1,15}$/, 'Use the revision of an earlier reply').transform(Number)

type Untyped<Reply> = Record<keyof Reply, unknown>
type Builder = (db: Database, since: number, revision: number) => Promise<object>

/** In ascending order. */
async function revisionsInUse(db: Database, scope: SQL): Promise<number[]> {
  const rows = await db.selectDistinct({ revision: content.revision })
    .from(content)
    .where(scope)
    .orderBy(content.revision)
  return rows.map(row => row.revision)
}

async function catalogueSince(db: Database, since: number, revision: number): Promise<Untyped<CatalogueReply>> {
  const entries = await db
    .select({ kind: content.kind, id: content.id, listed: content.listed, served: content.served })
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

async function news(db: Database): Promise<Untyped<NewsReply>> {
  const entries = await db.select({ served: content.served })
    .from(content)
    .where(and(IN_NEWS, content.listed))
    .orderBy(content.id)
  const dateOf = (article: Fields): number => Date.parse(String(article.publishedAt))
  return { articles: entries.map(entry => entry.served).sort((a, b) => dateOf(b) - dateOf(a)).slice(0, MAX_ARTICLES) }
}

/** Each reply is built and compressed once a revision, however many apps ask at the same time. */
function replyCache(db: Database, scope: SQL, build: Builder): (since: number) => Promise<Compressed> {
  let cache = { revision: 0, replies: new Map<number, Promise<Compressed>>() }
  return async (since) => {
    const revisions = await revisionsInUse(db, scope)
    const revision = revisions.at(-1) ?? 0
    if (cache.revision !== revision)
      cache = { revision, replies: new Map() }
    const { replies } = cache
    // A revision from before the oldest or after the newest gets everything.
    const base = since > revision ? 0 : revisions.findLast(known => known <= since) ?? 0
    const reply = replies.get(base) ?? build(db, base, revision).then(compressJson)
    replies.set(base, reply)
    return reply.catch((error: unknown) => {
      replies.delete(base)
      throw error
    })
  }
}

export const contentRoutes: Routes = async (app, context) => {
  const catalogue = replyCache(context.db, IN_CATALOGUE, catalogueSince)
  const articles = replyCache(context.db, IN_NEWS, news)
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
  }, async (_request, reply) => sendCompressed(reply, await articles(0)))
}
