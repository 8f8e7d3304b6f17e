import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { useTheme } from '@/hooks/use-theme'
import { longDate } from '@/lib/date-wording'
import { localDate } from '@/lib/dates'

import type { ReactElement } from 'react'

/** Dates are calendar dates, such as "2027-01-06". */
export interface DateFieldProps {
  value: string
  latest: string
  onChange: (date: string) => void
}

export function DateField({ value, latest, onChange }: DateFieldProps): ReactElement {
  const { isDark } = useTheme()
  const [expanded, setExpanded] = useState(false)
  const picker = {
    mode: 'date' as const,
    value: parseISO(value),
    maximumDate: parseISO(`${latest}T23:59:59`),
    onValueChange: (_event: unknown, day: Date) => onChange(localDate(day.getTime())),
  }

  // Android's picker is a dialog. On iOS it unfolds in place, since a pop-over would open beneath the sheet.
  function open(): void {
    Keyboard.dismiss()
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open(picker)
    else
      setExpanded(!expanded)
  }

  return (
    <>
      <ListRow label="Date" value={longDate(value)} onPress={open} />
      {expanded && <DateTimePicker {...picker} display="spinner" themeVariant={isDark ? 'dark' : 'light'} />}
    </>
  )
}
