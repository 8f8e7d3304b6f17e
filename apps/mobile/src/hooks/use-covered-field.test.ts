import { renderHook } from '@testing-library/react-native'
import { DeviceEventEmitter, TextInput } from 'react-native'

import { useCoveredField } from './use-covered-field'

it.each([[100, 0], [240, 1], [500, 1]])('reports a field at %d pt %d times as the keyboard opens', (top, times) => {
  const field = { measureInWindow: answer => answer(0, top, 60, 44) }
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field)
  const onCovered = jest.fn()
  renderHook(() => useCoveredField(onCovered))
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 352 } })
  expect(onCovered).toHaveBeenCalledTimes(times)
})
