import { YAMLParseError } from 'yaml'
import { z } from 'zod'

const MAX_SHOWN = 50

/** As in `sessions[0].items[2].sets: Sets must be 1–20`. */
export function describeIssue({ path, message }: { path: readonly PropertyKey[], message: string }): string {
  return path.length === 0 ? message : `${z.core.toDotPath(path)}: ${message}`
}

function messagesOf(cause: unknown): string[] {
  if (cause instanceof z.ZodError)
    return cause.issues.map(describeIssue)
  if (cause instanceof YAMLParseError) {
    if (cause.code === 'MULTIPLE_DOCS')
      return ['Give each plan or exercise a file of its own']
    const hint = cause.code === 'BLOCK_AS_IMPLICIT_KEY' ? '. Check the indent, and put text with a colon in quotes' : ''
    return [cause.message.replace(/:\n.*/s, '') + hint]
  }
  return [cause instanceof Error ? cause.message : String(cause)]
}

/** Collects every fault with its file, so that an editor can mend them all in one go. */
export class Problems {
  private readonly lines: string[] = []

  get found(): boolean {
    return this.lines.length > 0
  }

  add(file: string, cause: unknown): void {
    for (const message of messagesOf(cause))
      this.lines.push(`${file}: ${message}`)
  }

  toString(): string {
    const hidden = this.lines.length - MAX_SHOWN
    return [...this.lines.slice(0, MAX_SHOWN), ...hidden > 0 ? [`… and ${hidden} more`] : []].join('\n')
  }
}
