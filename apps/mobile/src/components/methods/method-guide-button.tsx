import { useNavigation } from '@react-navigation/native'
import { METHOD_LABELS } from '@workout-plan/core/model/labels'

import { Button, IconButton } from '@/components/ui/button'

import type { ButtonVariant } from '@/components/ui/button'
import type { Method } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

interface MethodGuideButtonProps {
  method: Method
  /** Spells the label out, where there is room for it. */
  worded?: boolean
  variant?: ButtonVariant
}

export function MethodGuideButton({ method, worded, variant }: MethodGuideButtonProps): ReactElement {
  const navigation = useNavigation()
  const Control = worded ? Button : IconButton
  return (
    <Control
      icon="help-circle-outline"
      label={`${METHOD_LABELS[method]} guide`}
      variant={variant ?? (worded ? 'secondary' : 'ghost')}
      {...worded && { small: true }}
      onPress={() => navigation.navigate('MethodGuide', { method })}
    />
  )
}
