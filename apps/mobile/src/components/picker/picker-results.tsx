import { createExerciseSearch } from '@workout-plan/core/exercise/search'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { EmptyState } from '@/components/ui/empty-state'
import { ResultList } from '@/components/ui/result-list'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useLibrary } from '@/hooks/queries/use-library'
import { useRecentExerciseIds } from '@/hooks/queries/use-recent-exercises'
import { useTrainingSettings } from '@/hooks/queries/use-training-settings'

import { PickerFilters } from './picker-filters'
import { PickerRow } from './picker-row'

import type { Filters } from './picker-filters'
import type { SearchText } from './search-text'
import type { FlashListRef } from '@shopify/flash-list'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ExerciseSearch } from '@workout-plan/core/exercise/search'
import type { ReactElement } from 'react'

/** A heading or an exercise. */
type Line = string | Exercise

interface Listing {
  /** Stands in the list's header, so that the first rows are reused when the typing starts. */
  heading?: string
  lines: Line[]
}

const MOST_SUGGESTED = 6
/** Every row that is drawn changes with a keystroke, seen or not. */
const ROWS_AHEAD_PX = 80
const ROWS_ABOVE_KEYBOARD = 6

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.giant },
  hidden: { display: 'none' },
  padded: { padding: SPACE.lg },
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
})

const searches = new WeakMap<ExerciseLibrary, ExerciseSearch>()

function searchOf(library: ExerciseLibrary): ExerciseSearch {
  const search = searches.get(library) ?? createExerciseSearch(library.values())
  searches.set(library, search)
  return search
}

/** A short list goes on top, and its exercises are not listed twice. */
function withShortList(found: Exercise[], heading: string, ids: readonly string[]): Listing {
  const first = ids.flatMap(id => found.find(exercise => exercise.id === id) ?? [])
  const others = found.filter(exercise => !first.includes(exercise))
  const rest = others.length > 0 ? ['More exercises', ...others] : []
  return first.length === 0 ? { lines: found } : { heading, lines: [...first, ...rest] }
}

function opening(found: Exercise[], suggested: readonly Exercise[] = [], recent: readonly string[] = []): Listing {
  return suggested.length > 0
    ? withShortList(found, 'Suggested', suggested.slice(0, MOST_SUGGESTED).map(exercise => exercise.id))
    : withShortList(found, 'Recent', recent)
}

function Heading({ text }: { text: string }): ReactElement {
  return <Text role="heading" aria-level={2} variant="small" weight="bold" style={styles.heading}>{text}</Text>
}

interface PickerResultsProps {
  search: SearchText
  suggested: readonly Exercise[] | undefined
  /** Missing where the first tap answers. */
  chosenIds: readonly string[] | undefined
  onToggle: (exercise: Exercise) => void
  onOpen: (exercise: Exercise) => void
  onCreate: () => void
}

export function PickerResults(props: PickerResultsProps): ReactElement {
  const { search, suggested, chosenIds, onToggle, onOpen, onCreate } = props
  const text = useStore(search, typed => typed.value)
  const library = useLibrary()
  const recentIds = useRecentExerciseIds()
  const myGear = useTrainingSettings()?.gear
  const [filters, setFilters] = useState<Filters>({})
  const listRef = useRef<FlashListRef<Line>>(null)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [text])

  const found = library ? searchOf(library)({ text, ...filters }) : []
  const isSearching = text.trim() !== ''
  const { heading, lines }: Listing = isSearching ? { lines: found } : opening(found, suggested, recentIds)
  if (!library || !recentIds)
    return <View style={styles.padded}><Skeleton heights={[36, 36, 56, 56, 56, 56]} /></View>

  const isFiltered = Object.values(filters).some(Boolean)
  const nothingFound = isFiltered
    ? { hint: 'Filters are on.', action: { label: 'Clear filters', onPress: () => setFilters({}) } }
    : {
        hint: library.size > 0 ? 'Try another name, or add it yourself.' : 'The library loads once you are online.',
        action: { label: 'Create exercise', onPress: onCreate },
      }
  const header = (
    <>
      {/* With the keyboard open, a small phone has room for results or for filters that are off, not both. */}
      <View style={isSearching && !isFiltered && styles.hidden}>
        <PickerFilters filters={filters} myGear={myGear} onChange={setFilters} />
        {heading && <Heading text={heading} />}
      </View>
      {lines.length === 0 && (
        <View style={styles.padded}><EmptyState icon="search" title="No exercises match" {...nothingFound} /></View>
      )}
    </>
  )
  return (
    <ResultList
      ref={listRef}
      header={header}
      rows={lines}
      inSight={ROWS_ABOVE_KEYBOARD}
      getItemType={line => typeof line}
      renderRow={line => typeof line === 'string'
        ? <Heading text={line} />
        : (
            <PickerRow
              exercise={line}
              place={chosenIds && chosenIds.indexOf(line.id) + 1}
              onToggle={onToggle}
              onOpen={onOpen}
            />
          )}
      drawDistance={ROWS_AHEAD_PX}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="always"
      onScrollBeginDrag={search.stopTyping}
    />
  )
}
