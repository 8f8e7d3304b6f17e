/** A request that the backend turns down; it becomes the `{ error, message }` reply. */
export class Refusal extends Error {
  constructor(readonly statusCode: number, readonly code: string, message: string) {
    super(message)
  }
}
