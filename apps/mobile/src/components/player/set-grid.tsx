import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { NumberInput } from '@/components/ui/input'
import { shared } from '@/components/ui/shared-style'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { FONTS, RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Stepper } from './stepper'

import type { SetInputs } from './use-set-inputs'
import type { SetField } from '@workout-plan/core/workout/set-fields'
import type { ReactElement } from 'react'

export const grid = StyleSheet.create({
  set: { borderRadius: RADIUS.lg, padding: SPACE.xs, gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  // Large text leaves no room beside the inputs, so the set's number and last time get a line above them.
  wrapped: { flexWrap: 'wrap' },
  ownLine: { flexBasis: '100%' },
  // On a phone a minimum width adds to the flex basis, which would shift the inputs off their headings.
  lead: { flexGrow: 3.5, flexBasis: 0, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  load: { flexGrow: 2, flexBasis: 0 },
  count: { flexGrow: 1.65, flexBasis: 0 },
  number: { minWidth: 26, flexShrink: 0 },
  tick: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.lg },
})

const styles = StyleSheet.create({
  headings: { paddingHorizontal: SPACE.xs },
  input: { fontFamily: FONTS.medium, paddingHorizontal: 0 },
  edged: { borderWidth: 2 },
  logged: { backgroundColor: 'transparent' },
})

const TICKS = {
  open: { fill: 'input', edge: 'input', ink: 'muted' },
  next: { fill: 'accentTint', edge: 'accent', ink: 'accent' },
  done: { fill: 'successFill', edge: 'successFill', ink: 'onFill' },
} as const

export function SetHeadings({ fields }: { fields: readonly SetField[] }): ReactElement {
  const { largeText } = useTheme()
  return (
    <View aria-hidden style={[grid.line, styles.headings]}>
      {!largeText && (
        <View style={grid.lead}>
          <Text variant="caption" color="muted" center style={grid.number}>Set</Text>
          <Text variant="caption" color="muted">Last</Text>
        </View>
      )}
      {fields.map(({ name, heading, whole }) => (
        <Text key={name} variant="caption" color="muted" center style={whole ? grid.count : grid.load}>{heading}</Text>
      ))}
      <View style={grid.tick} />
    </View>
  )
}

interface SetInputProps {
  field: SetField
  setName: string
  inputs: SetInputs
  done: boolean
}

export function SetInput({ field, setName, inputs, done }: SetInputProps): ReactElement {
  return (
    <NumberInput
      label={`${field.label}, ${setName}`}
      style={[field.whole ? grid.count : grid.load, styles.input, done && styles.logged]}
      {...inputs.propsOf(field)}
    />
  )
}

interface SetSteppersProps extends Pick<SetInputProps, 'setName' | 'inputs'> {
  fields: readonly SetField[]
  unit: string
}

export function SetSteppers({ fields, setName, inputs, unit }: SetSteppersProps): ReactElement {
  return (
    <View style={grid.line}>
      {fields.map(field => (
        <Stepper
          key={field.name}
          name={`${field.label.toLowerCase()}, ${setName}`}
          caption={field.whole ? 'reps' : unit}
          onStep={direction => inputs.step(field, direction)}
        />
      ))}
    </View>
  )
}

interface SetTickProps {
  setName: string
  done: boolean
  isNext: boolean
  onPress: () => void
}

export function SetTick({ setName, done, isNext, onPress }: SetTickProps): ReactElement {
  const { colors } = useTheme()
  const { fill, edge, ink } = TICKS[done ? 'done' : isNext ? 'next' : 'open']
  return (
    <Tappable
      prompt
      role="checkbox"
      aria-checked={done}
      label={setName}
      onPress={onPress}
      style={[grid.tick, styles.edged, shared({ backgroundColor: colors[fill], borderColor: colors[edge] })]}
    >
      <Icon name="checkmark" size={24} color={ink} />
    </Tappable>
  )
}
