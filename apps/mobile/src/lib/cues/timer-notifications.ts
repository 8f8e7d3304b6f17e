import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { reportError } from '../crash-reports'

import type { Alert } from '@workout-plan/core/timer/alerts'

export type NotificationAccess = 'granted' | 'unasked' | 'refused' | 'unavailable'

const CHANNEL_ID = 'timer'

let pending: Promise<void> = Promise.resolve()

export async function notificationAccess(): Promise<NotificationAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted)
    return 'granted'
  return canAskAgain ? 'unasked' : 'refused'
}

export async function askForNotifications(): Promise<void> {
  // Android shows its question only once there is a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Workout timer',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      showBadge: false,
    })
  }
  if (await notificationAccess() === 'unasked')
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} })
}

async function replaceAll(alerts: readonly Alert[], askedAt: number): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync()
  await Notifications.dismissAllNotificationsAsync()
  if (alerts.length === 0 || await notificationAccess() !== 'granted')
    return
  await Promise.all(alerts.map(({ inMs, title, body }) => Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      // An interval ignores changes of the clock. Android takes whole seconds, and iOS refuses 0.
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.max(1, Math.round((inMs - (performance.now() - askedAt)) / 1000)),
      channelId: CHANNEL_ID,
    },
  })))
}

/** Replaces the pending and the shown notifications. Calls take effect in order, so none is left behind. */
export function setTimerNotifications(alerts: readonly Alert[]): void {
  const askedAt = performance.now()
  pending = pending.then(() => replaceAll(alerts, askedAt)).catch(reportError)
}
