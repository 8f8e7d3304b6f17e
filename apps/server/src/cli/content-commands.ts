import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { dirname, join, relative } from 'node:path'

import { editableFile } from '@workout-plan/content/publishing/editable-file'
import { CONTENT_KINDS, publicationReplySchema } from '@workout-plan/content/publishing/publication'
import { readFolder } from '@workout-plan/content/publishing/read-folder'

import type { Call } from './backend-client'
import type { ContentKind, Fields, PublicationReply } from '@workout-plan/content/publishing/publication'

interface Listing {
  kind: ContentKind
  id: string
  title: string
  listed: boolean
}

export async function publishFolder(call: Call, path: string, checkOnly: boolean): Promise<void> {
  console.log(`Reading ${path}`)
  const { items, withdrawals, media } = await readFolder(path)
  const send = async (dryRun: boolean): Promise<PublicationReply> =>
    publicationReplySchema.parse(await call('POST', '/editor/publications', { dryRun, items, withdrawals }))

  console.log(`Checking ${items.length} to publish and ${withdrawals.length} to withdraw`)
  const { changes, advice, missingMedia } = await send(true)
  for (const { kind, id, outcome } of changes)
    console.log(`  ${outcome.padEnd(9)} ${kind}s/${id}`)
  for (const line of advice)
    console.log(`Advice: ${line}`)
  const absent = missingMedia.filter(name => !media.has(name))
  if (absent.length > 0)
    throw new Error(`Neither the folder nor the backend has ${absent.join(', ')}`)
  if (checkOnly)
    return console.log('Everything is valid. Nothing was published.')

  for (const [index, name] of missingMedia.entries()) {
    const file = media.get(name) as string
    console.log(`Uploading ${index + 1} of ${missingMedia.length}: ${relative(path, file)}`)
    await call('PUT', `/editor/media/${name}`, await readFile(file))
  }
  await send(false)
  console.log('Published.')
}

export async function listContent(call: Call): Promise<void> {
  for (const { kind, id, title, listed } of await call('GET', '/editor/content') as Listing[])
    console.log(`${kind}s/${id}\t${title}${listed ? '' : '\t(withdrawn)'}`)
}

/** `subject` is as `list` prints it: `plans/<id>`. */
export async function pullContent(call: Call, folder: string, subject: string): Promise<void> {
  const [kinds, id = ''] = subject.split('/')
  const kind = CONTENT_KINDS.find(candidate => `${candidate}s` === kinds)
  if (!kind || id === '')
    throw new Error(`${subject}: Write plans/<id>, exercises/<id> or articles/<id>`)
  const file = editableFile(kind, await call('GET', `/editor/content/${kind}/${encodeURIComponent(id)}`) as Fields)
  const path = join(folder, file.path)
  if (existsSync(path))
    throw new Error(`${path} is already there. Move it away first.`)
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, file.text)
  console.log(`Wrote ${path}`)
}
