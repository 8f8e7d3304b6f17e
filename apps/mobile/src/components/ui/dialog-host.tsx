import { View } from 'react-native'
import { useStore } from 'zustand'

import { dialogStore } from '@/stores/dialog-store'

import { Button } from './button'
import { ListRow } from './list-row'
import { Sheet } from './sheet'
import { Text } from './text'

import type { ReactElement } from 'react'

/** Shows what `choose` and `askToConfirm` ask: a menu where the options have icons, pills otherwise. */
export function DialogHost(): ReactElement | null {
  const dialog = useStore(dialogStore)
  if (!dialog)
    return null
  const { title, message, options, cancelLabel = 'Cancel', answer } = dialog
  const cancel = (): void => answer(undefined)
  const isMenu = options.some(option => option.icon)
  const sideBySide = options.length === 1
  const cancelPill = <Button label={cancelLabel} variant="secondary" grow={sideBySide} onPress={cancel} />
  const pills = options.map(({ label, danger, value }, index) => (
    <Button
      key={label}
      label={label}
      variant={danger ? 'danger' : index === 0 ? 'primary' : 'secondary'}
      grow={sideBySide}
      onPress={() => answer(value)}
    />
  ))
  return (
    <Sheet
      key={title}
      title={title}
      onClose={cancel}
      actions={!isMenu && sideBySide && (
        <>
          {cancelPill}
          {pills}
        </>
      )}
    >
      {message && <Text color="secondary" center>{message}</Text>}
      {isMenu && (
        <View>
          {options.map(({ value, ...row }) => (
            <ListRow key={row.label} {...row} prompt trailing={null} onPress={() => answer(value)} />
          ))}
        </View>
      )}
      {!isMenu && !sideBySide && pills}
      {!isMenu && !sideBySide && cancelPill}
    </Sheet>
  )
}
