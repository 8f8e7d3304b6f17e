// What only a browser needs: a phone has one window, no sign-in popup, and its code installed.

export function finishesSignInPopup(): boolean {
  return false
}

export async function claimWindow(_onTaken: () => void): Promise<void> {}

export function keepForOffline(): void {}

export function restPage(): () => void {
  return () => {}
}
