import { readFile, stat } from 'node:fs/promises'

import { parse } from 'yaml'

import { isFields } from './publication'

import type { Fields } from './publication'

const MAX_TEXT_BYTES = 1024 * 1024

export async function readText(path: string): Promise<string> {
  if ((await stat(path)).size > MAX_TEXT_BYTES)
    throw new Error('A text file takes at most 1 MB')
  const text = new TextDecoder().decode(await readFile(path))
  if (/[\0\uFFFD]/.test(text))
    throw new Error('Save the file as UTF-8')
  return text.replace(/\r\n?/g, '\n').normalize()
}

/** Reads YAML, and so JSON too. A field left empty counts as missing. */
export function parseFields(text: string): Fields {
  const value: unknown = parse(text, (_key, field) => field ?? undefined, { merge: true, logLevel: 'error' }) ?? {}
  if (!isFields(value))
    throw new Error('Write fields, as in `title: Full body`')
  return value
}
