import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LogRow } from '@/components/history/log-row'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen, ScreenTitle } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { SPACE } from '@/config/tokens'
import { useLatestLogs } from '@/hooks/queries/use-logs'

import type { ReactElement } from 'react'

const FIRST_PAGE = 40

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.md } })

export function HistoryScreen(): ReactElement {
  const insets = useSafeAreaInsets()
  const [limit, setLimit] = useState(FIRST_PAGE)
  const logs = useLatestLogs(limit)
  return (
    <Screen back scroll={false}>
      <List
        data={logs}
        keyExtractor={log => log.id}
        renderItem={({ item }) => <View style={styles.spaced}><LogRow log={item} /></View>}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg + insets.bottom }}
        ListHeaderComponent={<View style={styles.spaced}><ScreenTitle title="History" /></View>}
        ListEmptyComponent={logs
          ? <EmptyState icon="time-outline" title="No workouts yet" hint="Finish one and it shows here." />
          : <Skeleton heights={[94, 94, 94]} />}
        onEndReached={() => logs?.length === limit && setLimit(limit * 2)}
      />
    </Screen>
  )
}
