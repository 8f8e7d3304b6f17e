import { deferred } from '@/components/ui/deferred'

// Every screen but the first loads when it is opened.

export const Welcome = deferred(async () => (await import('@/screens/welcome/welcome-screen')).WelcomeScreen)

export const Onboarding = deferred(async () =>
  (await import('@/screens/onboarding/onboarding-screen')).OnboardingScreen)
export const Finder = deferred(async () => (await import('@/screens/finder/finder-screen')).FinderScreen)
export const PlanDetail = deferred(async () => (await import('@/screens/finder/plan-detail-screen')).PlanDetailScreen)
export const Compare = deferred(async () => (await import('@/screens/finder/compare-screen')).CompareScreen)

export const MyPlans = deferred(async () => (await import('@/screens/editor/my-plans-screen')).MyPlansScreen)
export const OwnPlan = deferred(async () => (await import('@/screens/editor/own-plan-screen')).OwnPlanScreen)
export const PlanEditor = deferred(async () => (await import('@/screens/editor/plan-editor-screen')).PlanEditorScreen)

export const Player = deferred(async () => (await import('@/screens/player/player-screen')).PlayerScreen)
export const History = deferred(async () => (await import('@/screens/history/history-screen')).HistoryScreen)
export const WorkoutLog = deferred(async () => (await import('@/screens/history/workout-log-screen')).WorkoutLogScreen)

export const MethodGuide = deferred(async () =>
  (await import('@/screens/methods/method-guide-screen')).MethodGuideScreen)
export const QuickTimer = deferred(async () => (await import('@/screens/methods/quick-timer-screen')).QuickTimerScreen)

export const ExerciseDetail = deferred(async () =>
  (await import('@/screens/exercise/exercise-detail-screen')).ExerciseDetailScreen)
export const Analysis = deferred(async () => (await import('@/screens/analysis/analysis-screen')).AnalysisScreen)
export const News = deferred(async () => (await import('@/screens/news/news-screen')).NewsScreen)
export const Article = deferred(async () => (await import('@/screens/news/article-screen')).ArticleScreen)
export const Paywall = deferred(async () => (await import('@/screens/account/paywall-screen')).PaywallScreen)
export const Deletion = deferred(async () => (await import('@/screens/account/deletion-screen')).DeletionScreen)
export const Profile = deferred(async () => (await import('@/screens/account/profile-screen')).ProfileScreen)
