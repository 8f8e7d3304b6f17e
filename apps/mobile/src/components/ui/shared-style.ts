import { StyleSheet } from 'react-native'

import type { TextStyle } from 'react-native'

const registered = new Map<string, TextStyle>()

/**
 * For styles that follow the theme or a prop but take few values. Equal ones become one registered style, which
 * a browser applies as cached classes; a plain object is converted anew for every element at every render.
 */
export function shared<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style)
  if (!registered.has(key))
    registered.set(key, StyleSheet.create({ style }).style)
  return registered.get(key) as Style
}
