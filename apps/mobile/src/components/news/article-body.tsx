import { Linking, Text as NativeText, View } from 'react-native'
import Markdown from 'react-native-markdown-display'

import { typeStyle } from '@/components/ui/text'
import { FONTS, RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { showError } from '@/lib/toast'

import { ArticlePicture } from './article-picture'

import type { Colors } from '@/config/tokens'
import type { ReactElement } from 'react'
import type { TextStyle } from 'react-native'
import type { RenderFunction, RenderRules } from 'react-native-markdown-display'

const WEB_ADDRESS = /^https?:\/\//i

/** Answers false, or the library would open the address too, whatever its scheme. */
function openLink(address: string): boolean {
  if (WEB_ADDRESS.test(address))
    Linking.openURL(address).catch(() => showError('That link could not be opened'))
  return false
}

const heading: RenderFunction = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" aria-level={2} style={styles[`_VIEW_SAFE_${node.type}`]}>
    {children}
  </View>
)

const RULES: RenderRules = {
  heading1: heading,
  heading2: heading,
  heading3: heading,
  image: ({ key, attributes, content }) => <ArticlePicture key={key} address={attributes.src} description={content} />,
  link: ({ key, attributes }, children) => WEB_ADDRESS.test(attributes.href)
    ? <NativeText key={key} role="link" onPress={() => openLink(attributes.href)}>{children}</NativeText>
    : <NativeText key={key}>{children}</NativeText>,
}

function stylesOf(colors: Colors): Record<string, TextStyle> {
  const body = typeStyle('body')
  const title = { ...typeStyle('heading'), marginTop: SPACE.lg }
  const code = { backgroundColor: colors.input, borderWidth: 0, borderRadius: RADIUS.sm }
  return {
    body: { ...body, lineHeight: (body.fontSize ?? 0) * 1.5, color: colors.text },
    paragraph: { marginTop: SPACE.sm, marginBottom: SPACE.sm },
    heading1: title,
    heading2: title,
    heading3: { ...title, ...typeStyle('large') },
    strong: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    link: { color: colors.accent, textDecorationLine: 'underline' },
    list_item: { marginVertical: SPACE.xs },
    blockquote: { backgroundColor: colors.card, borderColor: colors.accentFill, marginLeft: 0, paddingLeft: SPACE.md },
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.muted, marginVertical: SPACE.sm },
    tr: { borderColor: colors.border },
    th: { fontFamily: FONTS.bold },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
  }
}

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  const { colors } = useTheme()
  return <Markdown rules={RULES} style={stylesOf(colors)} onLinkPress={openLink}>{markdown}</Markdown>
}
