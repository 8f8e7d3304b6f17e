import { existsSync } from 'node:fs'
import { readdir, readFile, realpath, stat } from 'node:fs/promises'
import { dirname, join, parse, resolve, sep } from 'node:path'

import { z } from 'zod'

import { parseArticle } from './article-file'
import { checkMediaSize, mediaName } from './media-file'
import { Problems } from './problems'
import { CONTENT_KINDS, contentIdField, PUBLISHED_MEDIA_PATH } from './publication'
import { parseFields, readText } from './text-file'

import type { ContentKind, Fields, Publication, PublicationItem } from './publication'

const DATA = /\.(?:ya?ml|json)$/i
const PICTURE = /\.(?:jpe?g|png|webp)$/i
const VIDEO = /\.(?:mp4|m4v|mov)$/i
const IGNORED = /^[.~]|~$|^(?:thumbs\.db|desktop\.ini|readme\.\w+|__macosx)$/i
const INLINE_PICTURE = /(!\[[^\]\n]*\]\()(<[^>\n]+>|[^\s<)]+)/g

const idListField = z.array(z.string().trim().toLowerCase().pipe(contentIdField), 'Write a list of ids').default([])
const withdrawalsSchema = z.strictObject({ plans: idListField, exercises: idListField, articles: idListField })

export interface Folder extends Pick<Publication, 'items' | 'withdrawals'> {
  /** Each video's and picture's path, by its published name. */
  media: Map<string, string>
}

async function visibleFiles(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter(name => !IGNORED.test(name)).sort()
}

class FolderReader {
  readonly problems = new Problems()
  readonly media = new Map<string, string>()
  readonly items = new Map<string, PublicationItem>()
  readonly withdrawals: Publication['withdrawals'] = []

  constructor(private readonly root: string) {}

  async read(): Promise<void> {
    for (const name of await visibleFiles(this.root)) {
      const kind = CONTENT_KINDS.find(candidate => `${candidate}s` === name.toLowerCase())
      await this.noting(name, async () => kind ? this.readKind(kind, name) : this.readWithdrawals(name))
    }
  }

  private async noting(file: string, read: () => Promise<void>): Promise<void> {
    await read().catch((error: unknown) => this.problems.add(file, error))
  }

  private async readWithdrawals(file: string): Promise<void> {
    if (file.replace(DATA, '').toLowerCase() !== 'withdraw')
      throw new Error('The folder holds only plans/, exercises/, articles/ and withdraw.yaml')
    const ids = withdrawalsSchema.parse(parseFields(await readText(join(this.root, file))))
    this.withdrawals.push(...CONTENT_KINDS.flatMap(kind => ids[`${kind}s`].map(id => ({ kind, id, file }))))
  }

  private async readKind(kind: ContentKind, folder: string): Promise<void> {
    for (const name of await visibleFiles(join(this.root, folder))) {
      const file = `${folder}/${name}`
      // An article's pictures are read where it names them.
      if (kind !== 'article' || !(PICTURE.test(name) || (await stat(join(this.root, file))).isDirectory()))
        await this.noting(file, async () => this.add(kind, file, await this.fieldsOf(kind, join(this.root, file))))
    }
  }

  /** An exercise's fields, video and thumbnail are up to three files of one name. */
  private add(kind: ContentKind, file: string, fields: Fields): void {
    const id = contentIdField.parse(parse(file).name.trim().toLowerCase().replace(/\s+/g, '-'))
    const other = this.items.get(`${kind}/${id}`)
    if (other && (kind !== 'exercise' || Object.keys(fields).some(name => name in other.fields)))
      throw new Error(`${other.file} already gives this`)
    const namedFile = other && !DATA.test(file) ? other.file : file
    this.items.set(`${kind}/${id}`, { kind, id, file: namedFile, fields: { ...other?.fields, ...fields } })
  }

  private async fieldsOf(kind: ContentKind, path: string): Promise<Fields> {
    if (kind === 'article')
      return this.articleFields(path)
    if (DATA.test(path))
      return parseFields(await readText(path))
    if (kind === 'plan')
      throw new Error('A plan is a .yaml or .json file')
    if (VIDEO.test(path))
      return { videoUrl: await this.addMedia(path, true) }
    if (PICTURE.test(path))
      return { thumbUrl: await this.addMedia(path, false) }
    throw new Error('An exercise is a .yaml or .json file, an .mp4 video, and a .jpg, .png or .webp thumbnail')
  }

  private async articleFields(path: string): Promise<Fields> {
    if (!/\.(?:md|markdown)$/i.test(path))
      throw new Error('An article is a .md file')
    const { image, body, ...fields } = parseArticle(await readText(path))
    const addresses = new Map<string, string>()
    for (const [, , target = ''] of body.matchAll(INLINE_PICTURE))
      addresses.set(target, await this.pictureUrl(path, target.replace(/^<|>$/g, '').replaceAll('%20', ' ')))
    return {
      ...fields,
      imageUrl: image === undefined ? undefined : await this.pictureUrl(path, image),
      body: body.replace(INLINE_PICTURE, (_match, start: string, target: string) => start + addresses.get(target)),
    }
  }

  private async pictureUrl(articlePath: string, target: string): Promise<string> {
    if (/^(?:https?:\/\/|\/media\/)/i.test(target))
      return target
    const path = resolve(dirname(articlePath), target.replaceAll('\\', '/'))
    if (!existsSync(path) || !(await realpath(path)).startsWith(this.root + sep))
      throw new Error(`image: The folder has no ${target}`)
    return this.addMedia(path, false).catch((error: Error) => {
      throw new Error(`image ${target}: ${error.message}`)
    })
  }

  private async addMedia(path: string, isVideo: boolean): Promise<string> {
    checkMediaSize((await stat(path)).size, isVideo)
    const name = mediaName(await readFile(path), isVideo)
    this.media.set(name, path)
    return PUBLISHED_MEDIA_PATH + name
  }
}

/** Reads an editor's folder. What the fields mean is for the backend to check, which knows the catalogue. */
export async function readFolder(path: string): Promise<Folder> {
  if (!existsSync(path) || !(await stat(path)).isDirectory())
    throw new Error(`There is no folder ${path}`)
  const reader = new FolderReader(await realpath(path))
  await reader.read()
  const { problems, items, withdrawals, media } = reader
  if (problems.found)
    throw new Error(problems.toString())
  if (items.size + withdrawals.length === 0)
    throw new Error(`${path} has nothing in plans/, exercises/, articles/ or withdraw.yaml`)
  return { items: [...items.values()], withdrawals, media }
}
