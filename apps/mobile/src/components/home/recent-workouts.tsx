import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { latestLogs } from '@/db/logs'
import { useStored } from '@/hooks/queries/use-stored'

import type { ReactElement } from 'react'

const RECENT_COUNT = 3

export function RecentWorkouts(): ReactElement | null {
  const navigation = useNavigation()
  const logs = useStored(['logs', 'recent'], on => latestLogs(on, RECENT_COUNT))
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
      {logs.map(log => (
        <ListRow
          key={log.id}
          label={log.sessionName}
          hint={log.localDate}
          onPress={() => navigation.navigate('WorkoutLog', { logId: log.id })}
        />
      ))}
    </>
  )
}
