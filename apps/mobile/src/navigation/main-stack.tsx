import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { HomeTabs } from './home-tabs'
import * as screens from './screens'

import type { RootRoutes } from './routes'
import type { ReactElement } from 'react'

const Stack = createNativeStackNavigator<RootRoutes>()

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />

      <Stack.Screen name="Finder" component={screens.Finder} />
      <Stack.Screen name="PlanDetail" component={screens.PlanDetail} />
      <Stack.Screen name="Compare" component={screens.Compare} />

      <Stack.Screen name="OwnPlan" component={screens.OwnPlan} />
      <Stack.Screen name="PlanEditor" component={screens.PlanEditor} />

      <Stack.Screen name="Player" component={screens.Player} />
      <Stack.Screen name="History" component={screens.History} />
      <Stack.Screen name="WorkoutLog" component={screens.WorkoutLog} />

      <Stack.Screen name="MethodGuide" component={screens.MethodGuide} />
      <Stack.Screen name="QuickTimer" component={screens.QuickTimer} />

      <Stack.Screen name="ExerciseDetail" component={screens.ExerciseDetail} />
      <Stack.Screen name="Article" component={screens.Article} />
      <Stack.Screen name="Paywall" component={screens.Paywall} />
    </Stack.Navigator>
  )
}
