import { deferred } from '@/components/ui/deferred'

/** Covers the window for as long as it is mounted. Its search index and list load at first use. */
export const ExercisePicker = deferred(async () => (await import('./picker-panel')).PickerPanel)
