const FILLS = {
  accentFill: '#2563EB',
  dangerFill: '#DC2626',
  successFill: '#15803D',
  onFill: '#FFFFFF',
  warningFill: '#F59E0B',
  onWarning: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.4)',
}

// Every text colour reaches 4.5:1 on the background, the card, the input and the tints.
const LIGHT = {
  ...FILLS,
  background: '#F4F4F5',
  card: '#FFFFFF',
  input: '#E4E4E7',
  border: '#E4E4E7',
  text: '#09090B',
  secondary: '#52525B',
  muted: '#63636B',
  accent: '#1D4ED8',
  danger: '#B91C1C',
  success: '#166534',
  warning: '#92400E',
  accentTint: '#E3ECFD',
  dangerTint: '#FDE7E7',
  successTint: '#DCF5E3',
  warningTint: '#FEF0D5',
}

const DARK: Colors = {
  ...FILLS,
  background: '#000000',
  card: '#18181B',
  input: '#27272A',
  border: '#27272A',
  text: '#FFFFFF',
  secondary: '#A1A1AA',
  muted: '#8E8E98',
  accent: '#60A5FA',
  danger: '#F87171',
  success: '#34D399',
  warning: '#FBBF24',
  accentTint: '#13203D',
  dangerTint: '#381618',
  successTint: '#0E2A1B',
  warningTint: '#31230A',
}

export type Colors = typeof LIGHT
export type ColorName = keyof Colors

export const PALETTES = { light: LIGHT, dark: DARK }

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32, giant: 40 } as const
export const RADIUS = { sm: 6, md: 8, lg: 12, xl: 16, sheet: 24, pill: 999 } as const
export const FONTS = { regular: 'Inter_400Regular', medium: 'Inter_500Medium', bold: 'Inter_700Bold' } as const

export const TYPE = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: FONTS.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONTS.bold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: FONTS.bold },
  large: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
} as const

export type TypeName = keyof typeof TYPE

export const TOUCH_SIZE = 44

/** On a tablet, content keeps to a readable column. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const
