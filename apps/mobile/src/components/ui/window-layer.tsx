import { Modal } from 'react-native'

import type { ReactElement, ReactNode } from 'react'

export interface WindowLayerProps {
  label: string
  /** Android's back button, or Escape. */
  onClose: () => void
  children: ReactNode
}

export function WindowLayer({ label, onClose, children }: WindowLayerProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
