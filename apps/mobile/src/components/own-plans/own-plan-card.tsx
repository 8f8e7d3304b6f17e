import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { PlanCard } from '@/components/plan/plan-card'
import { Badge } from '@/components/ui/badge'
import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useOwnPlanActions } from '@/hooks/use-own-plan-actions'
import { useTheme } from '@/hooks/use-theme'

import { planFacts } from './plan-facts'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { UserPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

const THUMBS = 5

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 6, right: 6 },
  underMenu: { width: SPACE.xxl },
  bin: { width: 88, marginLeft: SPACE.sm, borderRadius: RADIUS.xl, alignItems: 'center', justifyContent: 'center' },
})

function Bin(): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.bin, { backgroundColor: colors.dangerFill }]}>
      <Icon name="trash-outline" size={24} color="onFill" />
    </View>
  )
}

interface OwnPlanCardProps {
  plan: UserPlan
  library: ExerciseLibrary
}

function Thumbs({ plan, library }: OwnPlanCardProps): ReactElement {
  const main = plan.sessions.flatMap(session => session.items).filter(item => item.role === 'main')
  const ids = [...new Set(main.map(item => item.exerciseId))]
  return (
    <Row gap="xs">
      {ids.slice(0, THUMBS).map(id => <ExerciseThumb key={id} exercise={library.get(id)} size={36} />)}
      {ids.length > THUMBS && <Text variant="caption" color="secondary">{` +${ids.length - THUMBS}`}</Text>}
    </Row>
  )
}

export function OwnPlanCard({ plan, library }: OwnPlanCardProps): ReactElement {
  const navigation = useNavigation()
  const { isActive, isLocked, remove, showOptions } = useOwnPlanActions(plan)
  const swipeRef = useRef<SwipeableMethods>(null)
  // In a browser, the mouse button's release after a swipe counts as a press too.
  const wasSwipedRef = useRef(false)

  function open(): void {
    if (!wasSwipedRef.current)
      navigation.navigate('OwnPlan', { planId: plan.id })
  }

  async function askToDelete(): Promise<void> {
    await remove()
    swipeRef.current?.close()
  }

  return (
    <Swipeable
      ref={swipeRef}
      overshootRight={false}
      renderRightActions={() => <Bin />}
      onSwipeableOpenStartDrag={() => wasSwipedRef.current = true}
      onSwipeableWillOpen={askToDelete}
    >
      <PlanCard
        title={plan.name}
        description={plan.sessions.map(session => session.name).join(' · ')}
        facts={planFacts(plan, library)}
        spoken={[...isActive ? ['Active'] : [], ...isLocked ? ['Read-only'] : []]}
        mark={<View style={styles.underMenu} />}
        pill={(
          <>
            {isActive && <Badge label="Active" tone="accent" icon="checkmark" />}
            {isLocked && <Badge label="Read-only" icon="lock-closed" />}
          </>
        )}
        onPressIn={() => wasSwipedRef.current = false}
        onPress={open}
      >
        <Thumbs plan={plan} library={library} />
      </PlanCard>
      <IconButton
        label={`Options for ${plan.name}`}
        icon="ellipsis-horizontal"
        style={styles.menu}
        onPress={showOptions}
      />
    </Swipeable>
  )
}
