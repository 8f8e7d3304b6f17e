import { ActivityIndicator } from 'react-native'

import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useRefresh } from '@/hooks/queries/use-refresh'
import { finishDeletion } from '@/stores/account-deletion'

import type { ReactElement } from 'react'

/** Stands in for the app until a deletion is done, so that nothing new is entered only to be erased. */
export function DeletionScreen(): ReactElement {
  const { isError, isFetching, refetch } = useRefresh('deletion', finishDeletion)
  return (
    <Screen title="Deleting your account">
      {isError && !isFetching
        ? (
            <EmptyState
              icon="cloud-offline-outline"
              title="Not finished yet"
              hint="The deletion needs a connection. It carries on by itself, even if you close the app."
              action={{ label: 'Try again', onPress: () => void refetch() }}
            />
          )
        : <ActivityIndicator aria-label="Deleting" size="large" />}
    </Screen>
  )
}
