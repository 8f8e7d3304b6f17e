import { render, screen } from '@testing-library/react-native'
import { Path, Rect } from 'react-native-svg'

import { Chart } from './chart'

function weekly(count, value) {
  return Array.from({ length: count }, (_, week) => (
    { date: new Date(Date.UTC(2017, 0, 2 + week * 7)).toISOString().slice(0, 10), value }
  ))
}

it.each([
  ['totals', 13, 0],
  ['totals', 13, 3],
  ['totals', 520, 50_000],
  ['levels', 1, 80],
  ['levels', 520, 80],
])('draws %s of %i weeks at %i with native shapes at real coordinates', (kind, count, value) => {
  render(<Chart kind={kind} readings={weekly(count, value)} label="Chart" />)
  const shapes = [...screen.UNSAFE_queryAllByType(Rect), ...screen.UNSAFE_queryAllByType(Path)]
  expect(shapes).not.toHaveLength(0)
  // react-native-svg throws on a phone where a browser would skip the shape.
  expect(shapes.map(({ props: { d, x, y, width, height } }) => [d, x, y, width, height]).join()).not.toMatch(/NaN|Inf/)
})
