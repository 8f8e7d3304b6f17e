import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { PlansScreen } from '@/screens/plans/plans-screen'

import { Analysis, MyPlans, News, Profile } from './screens'
import { TabBar } from './tab-bar'

import type { TabRoutes } from './routes'
import type { ReactElement } from 'react'

const Tabs = createBottomTabNavigator<TabRoutes>()

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Plans" component={PlansScreen} />
      <Tabs.Screen name="MyPlans" component={MyPlans} />
      <Tabs.Screen name="Analysis" component={Analysis} />
      <Tabs.Screen name="News" component={News} />
      <Tabs.Screen name="Profile" component={Profile} />
    </Tabs.Navigator>
  )
}
