import { Header } from '../components/core/Header'
import { List } from '../components/core/List'
import { Screen } from '../components/core/Screen'
import { ArticleRow } from '../components/library/ArticleRow'
import { FeaturedArticle } from '../components/library/FeaturedArticle'
import { useCatalog } from '../hooks/useCatalog'

export function ArticlesScreen() {
  const [newestArticle, ...olderArticles] = useCatalog().articles

  return (
    <Screen>
      <Header title='Articles' />
      <List
        data={olderArticles}
        ListHeaderComponent={newestArticle && <FeaturedArticle article={newestArticle} />}
        renderItem={({ item }) => <ArticleRow article={item} />}
      />
    </Screen>
  )
}
