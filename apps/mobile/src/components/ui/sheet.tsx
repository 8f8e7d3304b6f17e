import { deferred } from './deferred'

/** Open for as long as it is mounted. Its gesture and animation libraries stay out of the launch. */
export const Sheet = deferred(async () => (await import('./sheet-panel')).SheetPanel)
