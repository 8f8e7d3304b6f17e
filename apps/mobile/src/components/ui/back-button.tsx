import { useNavigation } from '@react-navigation/native'

import { IconButton } from './button'

import type { ReactElement } from 'react'

export function BackButton(): ReactElement {
  const navigation = useNavigation()
  return <IconButton label="Back" icon="chevron-back" variant="secondary" onPress={() => navigation.goBack()} />
}
