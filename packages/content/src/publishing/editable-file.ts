import { stringify } from 'yaml'

import type { ContentKind, Fields } from './publication'

/** These follow from the file's name, its order, and the files beside it. */
const IMPLIED = new Set(['version', 'order', 'retired', 'daysPerWeek', 'videoUrl', 'thumbUrl'])

/** Something published, as the file that would publish it. */
export function editableFile(kind: ContentKind, { id, ...fields }: Fields): { path: string, text: string } {
  const stem = `${kind}s/${String(id)}`
  if (kind !== 'article')
    return { path: `${stem}.yaml`, text: stringify(fields, (key, value) => IMPLIED.has(key) ? undefined : value) }
  const frontMatter = stringify({ title: fields.title, date: fields.publishedAt, image: fields.imageUrl })
  return { path: `${stem}.md`, text: `---\n${frontMatter}---\n\n${String(fields.body)}\n` }
}
