export const OAUTH_CLIENT_ID = 'workout-plan-app'
export const APP_SCHEME = 'workoutplan'

/** The redirect is `workoutplan://signed-in` on a phone and `<backend>/signed-in` in the browser build. */
export const REDIRECT_PATH = 'signed-in'
