import { useWindowDimensions } from 'react-native'

/** What to multiply font sizes by. A phone scales text itself. */
export const FONT_SIZE_FACTOR = 1

/** How much larger than usual the user wants text, for layouts that must give way. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale
}
