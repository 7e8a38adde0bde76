import { StyleSheet } from 'react-native'
import { PhotoPage } from '../components/core/PhotoPage'
import { Screen } from '../components/core/Screen'
import { ArticleBody } from '../components/library/ArticleBody'
import { ArticleIntroduction } from '../components/library/ArticleIntroduction'
import { HealthDisclaimer } from '../components/library/HealthDisclaimer'
import { CatalogPhoto } from '../components/recipe/CatalogPhoto'
import { useCatalog } from '../hooks/useCatalog'

export function ArticleScreen({ route }) {
  const article = useCatalog().articlesById.get(route.params.articleId)

  return (
    <Screen>
      <PhotoPage title={article.title} photo={<CatalogPhoto item={article} style={StyleSheet.absoluteFill} />}>
        <ArticleIntroduction article={article} />
        <ArticleBody body={article.body} />
        <HealthDisclaimer />
      </PhotoPage>
    </Screen>
  )
}
