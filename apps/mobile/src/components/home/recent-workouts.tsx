import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { deferred } from '@/components/ui/deferred'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { useLatestLogs } from '@/hooks/queries/use-logs'

import type { ReactElement } from 'react'

const LogRow = deferred(async () => (await import('@/components/history/log-row')).LogRow)

const RECENT_COUNT = 3

export function RecentWorkouts(): ReactElement | null {
  const navigation = useNavigation()
  const logs = useLatestLogs(RECENT_COUNT)
  if (!logs)
    return null
  return (
    <>
      <SectionTitle
        title="Recent workouts"
        action={logs.length > 0 && (
          <Button
            small
            variant="link"
            label="History"
            style={{ paddingHorizontal: 0 }}
            onPress={() => navigation.navigate('History')}
          />
        )}
      />
      {logs.length === 0 && (
        <Card><Text variant="small" color="secondary">Finish a workout and it shows here.</Text></Card>
      )}
      {logs.map(log => <LogRow key={log.id} log={log} />)}
    </>
  )
}
