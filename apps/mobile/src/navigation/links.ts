import { APP_SCHEME, REDIRECT_PATH } from '@workout-plan/core/api/oauth'

import type { RootRoutes } from './routes'
import type { LinkingOptions } from '@react-navigation/native'

/** The browser build shares its origin with the API, so no path here may be one of the API's. */
export const LINKS: LinkingOptions<RootRoutes> = {
  prefixes: [`${APP_SCHEME}://`],
  filter: url => !url.includes(`/${REDIRECT_PATH}`),
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Plans: '', MyPlans: 'my-plans', Analysis: 'analysis', News: 'magazine', Profile: 'me' } },

      Finder: 'find',
      PlanDetail: 'plans/:planId',
      Compare: 'compare/:firstId/:secondId',

      OwnPlan: 'my-plans/:planId',
      PlanEditor: 'edit',

      Player: 'workout',
      History: 'history',
      WorkoutLog: 'history/:logId',

      MethodGuide: 'methods/:method',
      QuickTimer: 'timer',

      ExerciseDetail: 'exercises/:exerciseId',
      Article: 'magazine/:articleId',
      Paywall: 'premium',
    },
  },
}
