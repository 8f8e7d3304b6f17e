import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { DateField } from './date-field'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

it('opens the platform’s picker on the entry’s day, up to today, and gives back a calendar date', async () => {
  const onChange = jest.fn()
  render(<DateField value="2026-06-12" latest="2027-01-06" onChange={onChange} />)
  fireEvent.press(await screen.findByLabelText('Date, 12 June 2026'))

  const picker = Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.calls[0][0]
    : screen.UNSAFE_getByType('DateTimePicker').props
  const maximumDate = new Date(2027, 0, 6, 23, 59, 59)
  expect(picker).toMatchObject({ mode: 'date', value: new Date(2026, 5, 12), maximumDate })
  act(() => picker.onValueChange({}, new Date(2026, 11, 31, 23, 30)))
  expect(onChange).toHaveBeenCalledWith('2026-12-31')
})
