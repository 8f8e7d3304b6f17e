import { z } from 'zod'

const MAX_SHOWN = 50

/** As in `sessions[0].items[2].sets: Sets must be 1–20`. */
export function describeIssue({ path, message }: { path: readonly PropertyKey[], message: string }): string {
  return path.length === 0 ? message : `${z.core.toDotPath(path)}: ${message}`
}

/** Collects every fault with its file, so that an editor can mend them all in one go. */
export class Problems {
  private readonly lines: string[] = []

  get found(): boolean {
    return this.lines.length > 0
  }

  add(file: string, cause: unknown): void {
    const messages = cause instanceof z.ZodError
      ? cause.issues.map(describeIssue)
      : [cause instanceof Error ? cause.message.split(':\n')[0] : String(cause)]
    for (const message of messages)
      this.lines.push(`${file}: ${message}`)
  }

  toString(): string {
    const hidden = this.lines.length - MAX_SHOWN
    return [...this.lines.slice(0, MAX_SHOWN), ...hidden > 0 ? [`… and ${hidden} more`] : []].join('\n')
  }
}
