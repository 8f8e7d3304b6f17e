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
  const loading = createStore<{ Loaded?: ComponentType<Props> }>(() => ({}))

  async function preload(): Promise<void> {
    loading.setState({ Loaded: await load() })
  }

  function DeferredComponent(props: Props): ReactElement | null {
    const { Loaded } = useStore(loading)
    const [failure, setFailure] = useState<Error>()
    useEffect(() => {
      if (!Loaded)
        preload().catch(setFailure)
    }, [Loaded])
    if (failure)
      throw failure
    return Loaded ? <Loaded {...props} /> : null
  }

  return Object.assign(DeferredComponent, { preload })
}
