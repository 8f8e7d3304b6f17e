import { act, render, screen } from '@testing-library/react-native'
import { startTransition, Suspense, use, useState } from 'react'
import { Text, View } from 'react-native'

import { List } from './list'
import { ResultList } from './result-list'

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('@/testing/list-measures'))

const words = (text: string) => text.split(' ')
const shown = () => screen.getAllByTestId('row').map(row => row.props.children).sort().join(' ')
const row = (word: string) => <Text testID="row">{word}</Text>

function layoutReporter(index: number) {
  const { onLayout } = screen.UNSAFE_getAllByType(View).find(view => view.props.index === index)!.props
  return () => act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 150 } } }))
}

jest.useFakeTimers()

it('takes a layout that is reported after its row has moved up', () => {
  const list = (text: string) =>
    <List data={words(text)} keyExtractor={word => word} renderItem={({ item }) => row(item)} />
  render(list('a b c'))
  const report = layoutReporter(2)
  screen.rerender(list('c'))
  report()
  expect(shown()).toBe('c')
})

it('changes the results in sight at once, and the others after that frame', () => {
  const list = (text: string) => <ResultList rows={words(text)} inSight={2} header={null} renderRow={row} />
  render(list('a b x y'))
  screen.rerender(list('c d z'))
  expect(shown()).toBe('c d x y')
  act(() => jest.advanceTimersByTime(50))
  expect(shown()).toBe('c d z')
  screen.rerender(list('e'))
  expect(shown()).toBe('e')
})

it('takes a layout while the render of a shorter list is paused', async () => {
  const never = new Promise<null>(() => {})
  const Pause = () => use(never)
  let shorten
  function Results() {
    const [rows, setRows] = useState(() => words('a b c d'))
    shorten = () => startTransition(() => setRows(words('x y')))
    return (
      <Suspense>
        <ResultList rows={rows} inSight={1} header={null} renderRow={row} />
        {rows.length === 2 && <Pause />}
      </Suspense>
    )
  }
  render(<Results />)
  await act(async () => shorten())
  layoutReporter(2)()
  expect(shown()).toBe('a b c d')
})
