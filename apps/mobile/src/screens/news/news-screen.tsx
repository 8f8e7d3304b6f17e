import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { ArticlePicture } from '@/components/news/article-picture'
import { TappableCard } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Stack } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Screen, ScreenTitle } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useNews } from '@/hooks/queries/use-news'
import { longDate } from '@/lib/date-wording'

import type { NewsArticle } from '@workout-plan/core/news/schema'
import type { ReactElement } from 'react'

function ArticleCard({ article }: { article: NewsArticle }): ReactElement {
  const navigation = useNavigation()
  const date = longDate(article.publishedAt)
  return (
    <TappableCard
      label={`${article.title}, ${date}`}
      style={{ marginBottom: SPACE.md }}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <ArticlePicture address={article.imageUrl} />
      <Stack gap="xs">
        <Text variant="large">{article.title}</Text>
        <Text variant="small" color="secondary">{date}</Text>
      </Stack>
    </TappableCard>
  )
}

export function NewsScreen(): ReactElement {
  const { articles, failed, refresh } = useNews()
  const [pulled, setPulled] = useState(false)
  const empty = (
    <EmptyState
      icon="newspaper-outline"
      title="No articles yet"
      hint={failed ? 'Go online once, and the articles stay on this device.' : 'New articles will appear here.'}
      action={{ label: 'Check again', onPress: () => void refresh() }}
    />
  )
  return (
    <Screen scroll={false} stale={failed}>
      <List
        data={articles}
        keyExtractor={article => article.id}
        renderItem={({ item }) => <ArticleCard article={item} />}
        ListHeaderComponent={<ScreenTitle title="News" />}
        ListHeaderComponentStyle={{ marginBottom: SPACE.md }}
        ListEmptyComponent={articles || failed ? empty : <Skeleton heights={[270, 270]} />}
        contentContainerStyle={{ padding: SPACE.lg }}
        refreshing={pulled}
        onRefresh={() => {
          setPulled(true)
          void refresh().then(() => setPulled(false))
        }}
      />
    </Screen>
  )
}
