import { readdir } from 'node:fs/promises'
import { basename, join } from 'node:path'

import { newsArticleSchema } from '@workout-plan/core/news/schema'

import { parseArticle } from '../publishing/article-file'
import { readText } from '../publishing/text-file'

import type { NewsArticle } from '@workout-plan/core/news/schema'

/** The bundled articles: `news/<id>.md`, each with its picture `media/news/<id>.<hash>.webp`. */
export async function loadArticles(contentDir: string): Promise<NewsArticle[]> {
  const pictures = await readdir(join(contentDir, 'media/news'))
  const files = await readdir(join(contentDir, 'news'))
  return Promise.all(files.filter(file => file.endsWith('.md')).map(async (file) => {
    const id = basename(file, '.md')
    const picture = pictures.find(name => name.startsWith(`${id}.`))
    const article = parseArticle(await readText(join(contentDir, 'news', file)))
    return newsArticleSchema.parse({ ...article, id, imageUrl: picture && `/media/news/${picture}` })
  }))
}
