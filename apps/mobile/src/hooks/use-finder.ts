import { countOptions, openingFilters } from '@workout-plan/core/finder/filters'
import { findPlans, searched } from '@workout-plan/core/finder/find'
import { createPlanSearch } from '@workout-plan/core/finder/search'
import { createContext, use, useMemo, useState } from 'react'

import { useLibrary } from './queries/use-library'
import { useAfterPaint } from './use-after-paint'

import type { FilterKey, OptionCounts, PlanFilters, Seeker } from '@workout-plan/core/finder/filters'
import type { Findings } from '@workout-plan/core/finder/find'
import type { PlanSummary } from '@workout-plan/core/finder/summary'

export interface Finder {
  seeker: Seeker
  filters: PlanFilters
  count: <K extends FilterKey>(key: K) => OptionCounts<K>
  change: (change: PlanFilters) => void
  /** Turns every filter off and clears the search. */
  reset: () => void
  query: string
  setQuery: (query: string) => void
  findings: Findings
  /** While searching: how many plans have the words, whatever the filters. */
  hitCount: number | undefined
  clearFilters: () => void
}

/** The index is built at the first letter, since most visits never search, and kept from then on. */
function useHits(catalogue: readonly PlanSummary[], query: string): Map<string, number> | undefined {
  const library = useLibrary()
  const [hasSearched, setHasSearched] = useState(false)
  if (query !== '' && !hasSearched)
    setHasSearched(true)
  const search = useMemo(
    () => hasSearched && library ? createPlanSearch(catalogue, library) : undefined,
    [hasSearched, catalogue, library],
  )
  return useMemo(() => search?.(query), [search, query])
}

function createCounter(pool: readonly PlanSummary[], filters: PlanFilters, seeker: Seeker): Finder['count'] {
  const known: { [K in FilterKey]?: unknown } = {}
  return <K extends FilterKey>(key: K) => (known[key] ??= countOptions(pool, key, filters, seeker)) as OptionCounts<K>
}

export function useFinderState(catalogue: readonly PlanSummary[], seeker: Seeker): Finder {
  const [filters, setFilters] = useState(() => openingFilters(seeker))
  const [query, setQuery] = useState('')
  const hits = useHits(catalogue, useAfterPaint(query))
  // The list changes first, and the counts follow a frame later.
  const counted = useAfterPaint(filters)
  const count = useMemo(
    () => createCounter(searched({ catalogue, hits }), counted, seeker),
    [catalogue, hits, counted, seeker],
  )
  return {
    seeker,
    filters,
    query,
    setQuery,
    findings: findPlans({ catalogue, seeker, filters, hits }),
    hitCount: hits?.size,
    count,
    change: change => setFilters(present => ({ ...present, ...change })),
    clearFilters: () => setFilters({}),
    reset() {
      setFilters({})
      setQuery('')
    },
  }
}

export const FinderContext = createContext<Finder | undefined>(undefined)

export function useFinder(): Finder {
  const finder = use(FinderContext)
  if (!finder)
    throw new Error('This belongs inside the plan finder')
  return finder
}
