import { z } from 'zod'

import { parseFields } from './text-file'

const DATE_MESSAGE = 'Write it as 2027-01-31 or 2027-01-31T09:00:00+01:00'

/** A bare date becomes noon in UTC, which is that same date nearly everywhere. */
const dateField = z.union([
  z.iso.date(DATE_MESSAGE).transform(date => `${date}T12:00:00Z`),
  z.iso.datetime({ offset: true, error: DATE_MESSAGE }),
], DATE_MESSAGE).transform(instant => new Date(instant).toISOString())

const frontMatterSchema = z.strictObject({
  title: z.union([z.string(), z.number().transform(String)], 'Give the article a title'),
  date: dateField.optional(),
  image: z.string().optional(),
})

export interface ArticleFile {
  title: string
  publishedAt?: string
  image?: string
  body: string
}

export function parseArticle(text: string): ArticleFile {
  const [head, frontMatter = ''] = /^\s*---[ \t]*(\n.*?)\n---[ \t]*(?:\n|$)/s.exec(text) ?? []
  if (head === undefined)
    throw new Error('Start the file with its title between two lines of ---')
  const fields = Object.entries(parseFields(frontMatter)).map(([name, value]) => [name.toLowerCase(), value])
  const { title, date, image } = frontMatterSchema.parse(Object.fromEntries(fields))
  return { title, publishedAt: date, image, body: text.slice(head.length).trim() }
}
