import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { Wish } from '@workout-plan/core/entitlement/access'
import type { Method } from '@workout-plan/core/model/vocabulary'

/* eslint-disable ts/consistent-type-definitions -- React Navigation needs param lists to be type aliases. */

export type TabRoutes = {
  Plans: undefined
  MyPlans: undefined
  Analysis: undefined
  News: undefined
  Profile: undefined
}

export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined

  Finder: undefined
  PlanDetail: { planId: string }
  Compare: { firstId: string, secondId: string }

  OwnPlan: { planId: string }
  PlanEditor: { planId?: string, copyOf?: string } | undefined

  Player: undefined
  History: undefined
  /** `fresh` makes it the summary of the workout that has just been saved. */
  WorkoutLog: { logId: string, fresh?: boolean }

  MethodGuide: { method: Method }
  QuickTimer: { method?: Method } | undefined

  ExerciseDetail: { exerciseId: string }
  Article: { articleId: string }
  Paywall: { reason?: Wish['to'] } | undefined
}

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>

declare global {
  // eslint-disable-next-line ts/no-namespace -- This is how React Navigation types `useNavigation`.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
