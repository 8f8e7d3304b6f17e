export const OFFLINE_MESSAGE = 'You\'re offline, try again later'

/** A failed call, with a message fit to show. It holds no token and no request body. */
export class ApiError extends Error {
  /** The backend's code for a refusal, or `offline` when it gave no usable answer. */
  readonly code: string
  readonly status: number | undefined

  constructor(code: string, message: string, status?: number) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.status = status
  }
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}
