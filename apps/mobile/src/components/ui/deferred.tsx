import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'

import type { ComponentType, ReactElement } from 'react'

export interface Deferred<Props> {
  (props: Props): ReactElement | null
  preload: () => Promise<void>
}

/** Loads a component's code at its first use. React.lazy would do, but Suspense holds every reveal for 300 ms. */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>): Deferred<Props> {
  const loading = createStore<{ Component?: ComponentType<Props> }>(() => ({}))

  async function preload(): Promise<void> {
    const Component = await load()
    if (Component !== loading.getState().Component)
      loading.setState({ Component })
  }

  function DeferredComponent(props: Props): ReactElement | null {
    const shown = useStore(loading)
    const [failure, setFailure] = useState<Error>()
    useEffect(() => {
      if (!shown.Component)
        preload().catch(setFailure)
    }, [shown])
    if (failure)
      throw failure
    return shown.Component ? <shown.Component {...props} /> : null
  }

  return Object.assign(DeferredComponent, { preload })
}
