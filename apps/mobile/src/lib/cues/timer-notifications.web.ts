// A page cannot schedule a notification. Its timers keep sounding in a hidden tab instead.

export async function notificationAccess(): Promise<'unavailable'> {
  return 'unavailable'
}

export async function askForNotifications(): Promise<void> {}

export function setTimerNotifications(): void {}
