import type { z } from 'zod'

/** A request that the backend turns down; it becomes the `{ error, message }` reply. */
export class Refusal extends Error {
  constructor(readonly statusCode: number, readonly code: string, message: string) {
    super(message)
  }
}

/** As in `sessions[0].items[2].sets: Sets must be 1–20`. */
export function describeIssue({ path, message }: Pick<z.core.$ZodIssue, 'path' | 'message'>): string {
  const field = path.map(key => typeof key === 'number' ? `[${key}]` : `.${String(key)}`).join('').replace(/^\./, '')
  return field === '' ? message : `${field}: ${message}`
}
