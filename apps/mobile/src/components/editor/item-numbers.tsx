import { ITEM_NUMBERS } from '@workout-plan/core/editor/draft'
import { changeItems } from '@workout-plan/core/editor/items'
import { itemErrors, numberText, takesNumber, typeNumber } from '@workout-plan/core/editor/numbers'
import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FieldError, NumberInput } from '@/components/ui/input'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useEditor, useWorkbench } from '@/hooks/use-editor'
import { useTheme } from '@/hooks/use-theme'

import type { DraftItem, ItemNumber } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

const LABELS: Record<ItemNumber, string> = {
  sets: 'Sets',
  reps: 'Reps',
  repsMax: 'Up to',
  workSec: 'Work (s)',
  rounds: 'Rounds',
  restSec: 'Rest (s)',
  setRestSec: 'Extra rest between sets (s)',
}

const LAP_LABELS = { ...LABELS, sets: 'Laps', setRestSec: 'Rest after each lap (s)' }
const TABATA_LABELS = { ...LABELS, setRestSec: 'Rest after the block (s)' }
const BLANK_MEANS: Partial<Record<ItemNumber, string>> = { repsMax: '–', rounds: '1', restSec: '0', setRestSec: '0' }

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, alignItems: 'flex-end' },
  cell: { flexGrow: 1, flexBasis: '20%', minWidth: 0, gap: 2 },
  wideCell: { flexBasis: '40%' },
  line: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  lineInput: { width: '23%', minWidth: 56 },
})

function labelsFor(items: readonly DraftItem[]): Record<ItemNumber, string> {
  if (items.every(item => item.block?.method === 'circuit'))
    return LAP_LABELS
  return items.every(item => item.block?.method === 'tabata') ? TABATA_LABELS : LABELS
}

interface CellProps {
  /** The items' ids as JSON: a new array would render the cell at each keystroke in its neighbour. */
  owners: string
  field: ItemNumber
  label: string
  /** Missing where the items differ. */
  text: string | undefined
  invalid: boolean
  onTyping: (field: ItemNumber | undefined) => void
}

const Cell = memo(({ owners, field, label, text, invalid, onTyping }: CellProps): ReactElement => {
  const { editor } = useWorkbench()
  const { largeText } = useTheme()
  const isLine = field === 'setRestSec'
  function onChangeText(typed: string): void {
    const ids = JSON.parse(owners) as string[]
    onTyping(field)
    editor.editItems(items => changeItems(items, ids, item => typeNumber(item, field, typed)), `${owners}/${field}`)
  }
  return (
    <View style={isLine ? styles.line : [styles.cell, largeText && styles.wideCell]}>
      <Text aria-hidden variant={isLine ? 'small' : 'caption'} color="secondary" center={!isLine}>{label}</Text>
      <NumberInput
        label={field === 'repsMax' ? 'Reps up to' : label}
        value={text ?? ''}
        placeholder={text === undefined ? 'Mixed' : BLANK_MEANS[field]}
        invalid={invalid}
        maxLength={6}
        style={isLine && styles.lineInput}
        onChangeText={onChangeText}
        onBlur={() => onTyping(undefined)}
      />
    </View>
  )
})

export function sharedValue<Value>(items: readonly DraftItem[], read: (item: DraftItem) => Value): Value | undefined {
  const values = new Set(items.map(read))
  return values.size === 1 ? [...values][0] : undefined
}

/** The numbers of one item, or of several at once. A half-typed number is not called an error until it is left. */
export function ItemNumbers({ items, withSetRest }: { items: DraftItem[], withSetRest: boolean }): ReactElement {
  const [typing, setTyping] = useState<ItemNumber>()
  const wasRefused = useEditor(state => state.errors.some(error => items.some(item => item.id === error.itemId)))
  const errors = new Map(items.flatMap(item => item.typed ?? item.note ? Object.entries(itemErrors(item)) : []))
  const faults = [...errors].filter(([field]) => wasRefused || field !== typing)
  const labels = labelsFor(items)
  const fields = ITEM_NUMBERS
    .filter(field => (withSetRest || field !== 'setRestSec') && items.some(item => takesNumber(item, field)))
  return (
    <>
      <View style={styles.grid}>
        {fields.map(field => (
          <Cell
            key={field}
            owners={JSON.stringify(items.map(item => item.id))}
            field={field}
            label={labels[field]}
            text={sharedValue(items.filter(item => takesNumber(item, field)), item => numberText(item, field))}
            invalid={faults.some(([faulty]) => faulty === field)}
            onTyping={setTyping}
          />
        ))}
      </View>
      {faults.map(([field, message]) => (
        <FieldError key={field} message={field === 'note' ? `Note: ${message}` : message} />
      ))}
    </>
  )
}
