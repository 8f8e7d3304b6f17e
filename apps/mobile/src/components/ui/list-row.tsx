import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Icon } from './icon'
import { Stack } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

import type { IconName } from './icon'
import type { ReactElement, ReactNode } from 'react'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 52, paddingVertical: SPACE.sm },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  knob: { width: 24, height: 24, borderRadius: RADIUS.pill },
})

interface Wording {
  label: string
  hint?: string
  icon?: IconName
  danger?: boolean
}

function RowWording({ label, hint, icon, danger }: Wording): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'secondary'} />}
      <Stack gap="none" grow>
        <Text color={danger ? 'danger' : 'text'}>{label}</Text>
        {hint && <Text variant="small" color="secondary">{hint}</Text>}
      </Stack>
    </>
  )
}

interface ListRowProps extends Wording {
  value?: string
  leading?: ReactNode
  /** Replaces the chevron; pass null for none. */
  trailing?: ReactNode
  disabled?: boolean
  prompt?: boolean
  onPress?: () => void
}

export function ListRow(props: ListRowProps): ReactElement {
  const { value, leading, trailing, disabled, prompt, onPress, ...wording } = props
  const content = (
    <>
      {leading}
      <RowWording {...wording} />
      {value && <Text color="secondary" style={styles.value}>{value}</Text>}
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  )
  if (!onPress)
    return <View style={styles.row}>{content}</View>
  const label = [wording.label, value, wording.hint].filter(Boolean).join(', ')
  const control = { label, disabled, prompt, onPress }
  return <Tappable {...control} style={styles.row}>{content}</Tappable>
}

interface SwitchRowProps extends Wording {
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ value, onChange, ...wording }: SwitchRowProps): ReactElement {
  const { colors } = useTheme()
  const track = { backgroundColor: value ? colors.accentFill : colors.muted }
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={wording.label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWording {...wording} />
      <View style={[styles.track, track, { alignItems: value ? 'flex-end' : 'flex-start' }]}>
        <View style={[styles.knob, { backgroundColor: colors.onFill }]} />
      </View>
    </Tappable>
  )
}
