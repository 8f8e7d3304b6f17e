import { useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { FONTS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement, ReactNode } from 'react'
import type { TextStyle } from 'react-native'

const RADIUS = 47
const ARC = `A${RADIUS} ${RADIUS} 0 0 1`
const MOST_SEGMENTS = 60
const LARGEST = 520
const LINE = 1.25

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: 0, alignItems: 'center', justifyContent: 'center' },
  face: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
})

function pointAt(turn: number): string {
  const angle = 2 * Math.PI * turn
  return `${(50 + RADIUS * Math.sin(angle)).toFixed(2)} ${(50 - RADIUS * Math.cos(angle)).toFixed(2)}`
}

/** The segments from `from` up to `to`, clockwise from the top. */
function segmentsPath(from: number, to: number, count: number): string {
  // A single segment is a closed ring, drawn as two halves.
  if (count === 1)
    return to > from ? `M${pointAt(0)}${ARC} ${pointAt(0.5)}${ARC} ${pointAt(1)}` : ''
  const gap = count > 30 ? 0.0022 : 0.0035
  return Array.from({ length: to - from }, (_, offset) => from + offset)
    .map(at => `M${pointAt(at / count + gap)}${ARC} ${pointAt((at + 1) / count - gap)}`)
    .join('')
}

interface DialProps {
  word: string
  figures: string
  caption: string
  /** The ring has one segment for each unit of the total, or sixty for a larger total. */
  total: number
  left: number
  /** Drawn behind the figures, across the dial's square. */
  children?: ReactNode
}

/** As large as the room allows, so that it reads from the floor. It ignores the text size: it can't grow any more. */
export function Dial({ word, figures, caption, total, left, children }: DialProps): ReactElement {
  const { colors } = useTheme()
  const [size, setSize] = useState(0)
  const count = Math.min(MOST_SEGMENTS, total)
  const spent = count - Math.ceil(count * Math.max(0, left) / total)
  // iOS takes a tight line height off the top of the text, so margins set the spacing.
  const type = (share: number, lineShare: number): TextStyle => ({
    color: colors.text,
    fontFamily: FONTS.bold,
    fontSize: size * share,
    lineHeight: size * share * LINE,
    marginVertical: size * (lineShare - share * LINE) / 2,
  })
  const figuresShare = Math.min(0.52, 1.24 / figures.length)
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(LARGEST, layout.width, layout.height))}
    >
      {size > 0 && (
        <View style={[styles.face, { width: size, height: size }]}>
          <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
            <Path d={segmentsPath(0, spent, count)} stroke={colors.input} strokeWidth={5} fill="none" />
            <Path d={segmentsPath(spent, count, count)} stroke={colors.text} strokeWidth={5} fill="none" />
          </Svg>
          {children}
          <View accessible role="timer" aria-label={`${word}, ${figures}, ${caption}`} style={styles.face}>
            <Text allowFontScaling={false} style={[type(0.092, 0.115), { textTransform: 'uppercase' }]}>{word}</Text>
            <Text allowFontScaling={false} style={[type(figuresShare, 0.52), styles.figures]}>{figures}</Text>
            <Text allowFontScaling={false} style={[type(0.062, 0.1), styles.figures]}>{caption}</Text>
          </View>
        </View>
      )}
    </View>
  )
}
