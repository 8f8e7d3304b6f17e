import { countOptions, openingFilters } from '@workout-plan/core/finder/filters'
import { findPlans, searched } from '@workout-plan/core/finder/find'
import { createPlanSearch } from '@workout-plan/core/finder/search'
import { useDeferredValue, useMemo, useState } from 'react'

import { useLibrary } from './queries/use-library'

import type { FilterKey, OptionCounts, PlanFilters, Seeker } from '@workout-plan/core/finder/filters'
import type { Findings } from '@workout-plan/core/finder/find'
import type { PlanSummary } from '@workout-plan/core/finder/summary'

export interface Filtering {
  seeker: Seeker
  filters: PlanFilters
  count: <K extends FilterKey>(key: K) => OptionCounts<K>
  change: (change: PlanFilters) => void
  /** Turns every filter off and clears the search. */
  reset: () => void
}

export interface Finder extends Filtering {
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

function createCounter(pool: readonly PlanSummary[], filters: PlanFilters, seeker: Seeker): Filtering['count'] {
  const known: { [K in FilterKey]?: unknown } = {}
  return <K extends FilterKey>(key: K) => (known[key] ??= countOptions(pool, key, filters, seeker)) as OptionCounts<K>
}

export function useFinder(catalogue: readonly PlanSummary[], seeker: Seeker): Finder {
  const [filters, setFilters] = useState(() => openingFilters(seeker))
  const [query, setQuery] = useState('')
  const hits = useHits(catalogue, useDeferredValue(query))
  // The list changes first, and the counts follow a frame later.
  const counted = useDeferredValue(filters)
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
