import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function pressHaptic(): void {
  // A device without a motor rejects, which must not fail the press.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
}
