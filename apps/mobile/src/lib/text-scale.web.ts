// Pixel sizes ignore the browser's font size setting, so it is applied by hand.
export const FONT_SIZE_FACTOR = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

// eslint-disable-next-line react/no-unnecessary-use-prefix -- It stands in for the phone's hook.
export const useTextScale = (): number => FONT_SIZE_FACTOR
