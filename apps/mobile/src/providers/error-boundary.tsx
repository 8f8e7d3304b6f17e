import { Component } from 'react'

import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { reportError } from '@/lib/crash-reports'
import { setPlayerOpen } from '@/stores/player-view-store'

import type { ReactNode } from 'react'

interface ErrorBoundaryProps {
  /** `recovered` is true from the first error on, so that the app need not reopen the screen that failed. */
  children: (recovered: boolean) => ReactNode
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean, recovered: boolean }> {
  state = { failed: false, recovered: false }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true }
  }

  componentDidCatch(error: unknown): void {
    reportError(error)
    // If the player is what failed, it must not reopen by itself.
    setPlayerOpen(false)
  }

  render(): ReactNode {
    if (!this.state.failed)
      return this.props.children(this.state.recovered)
    return (
      <Screen title="Workout Plan">
        <EmptyState
          icon="warning-outline"
          title="Something went wrong"
          hint="Your plans, your logs and a workout in progress are saved on this device."
          action={{ label: 'Carry on', onPress: () => this.setState({ failed: false, recovered: true }) }}
        />
      </Screen>
    )
  }
}
