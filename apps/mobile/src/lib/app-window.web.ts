import { REDIRECT_PATH } from '@workout-plan/core/api/oauth'
import { maybeCompleteAuthSession } from 'expo-web-browser'

const LOCK = 'workout-plan'
// A reloading page holds the lock for a moment longer.
const HANDOVER_MS = 1000
const SQLITE_POOL_FILES = 6

export function finishesSignInPopup(): boolean {
  return window.location.pathname === `/${REDIRECT_PATH}` && maybeCompleteAuthSession().type === 'success'
}

/** expo-sqlite makes its pool of files once. Cut short by a reload, the pool would never have room for a journal. */
async function completeSqlitePool(): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
  const names = []
  for await (const name of pool.keys())
    names.push(name)
  for (let spare = names.length; spare < SQLITE_POOL_FILES; spare++)
    await pool.getFileHandle(`spare-${spare}`, { create: true })
}

/** Resolves once no other tab runs the app, because SQLite's files open in one tab only. */
export function claimWindow(onTaken: () => void): Promise<void> {
  const waiting = setTimeout(onTaken, HANDOVER_MS)
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(waiting)
      // There is no pool before the first sign-in.
      completeSqlitePool().then(resolve, () => resolve())
      return new Promise(() => {})
    })
  })
}

export function keepForOffline(): void {
  if (__DEV__)
    return
  // Either can be refused, as in a private window; the app then works online only.
  void Promise.allSettled([navigator.serviceWorker.register('/sw.js'), navigator.storage.persist()])
}

let covers = 0

/** Until the returned function is called, the page beneath a full overlay is not painted along with it. */
export function restPage(): () => void {
  function count(change: number): void {
    covers += change
    document.getElementById('root')?.toggleAttribute('data-covered', covers > 0)
  }
  count(1)
  return () => count(-1)
}
