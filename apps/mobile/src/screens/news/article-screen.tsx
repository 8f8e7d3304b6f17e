import { ArticleBody } from '@/components/news/article-body'
import { ArticlePicture } from '@/components/news/article-picture'
import { EmptyState } from '@/components/ui/empty-state'
import { Stack } from '@/components/ui/layout'
import { Screen, ScreenTitle } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useNews } from '@/hooks/queries/use-news'
import { longDate } from '@/lib/date-wording'

import type { ScreenProps } from '@/navigation/routes'
import type { ReactElement } from 'react'

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { articles, failed } = useNews()
  const article = articles?.find(({ id }) => id === route.params.articleId)
  if (!article) {
    return (
      <Screen back stale={failed}>
        {articles || failed
          ? <EmptyState icon="newspaper-outline" title="Article not found" hint="Go back for the current articles." />
          : <Skeleton heights={[200, 64, 240]} />}
      </Screen>
    )
  }
  return (
    <Screen back>
      <ArticlePicture address={article.imageUrl} />
      <Stack gap="xs">
        <ScreenTitle title={article.title} />
        <Text variant="small" color="secondary">{longDate(article.publishedAt)}</Text>
      </Stack>
      <ArticleBody markdown={article.body} />
    </Screen>
  )
}
