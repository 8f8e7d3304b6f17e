// The sign-in store listens here, so that the client need not import it.
let listener: (() => void) | undefined

export function onSignInRejected(next: () => void): void {
  listener = next
}

export function reportSignInRejected(): void {
  listener?.()
}
