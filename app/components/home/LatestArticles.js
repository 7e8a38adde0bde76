import { useNavigation } from '@react-navigation/native'
import { useCatalog } from '../../hooks/useCatalog'
import { Section } from '../core/Section'
import { SectionLink } from '../core/SectionLink'
import { ArticleRow } from '../library/ArticleRow'

const MAX_ARTICLE_COUNT = 3

export function LatestArticles() {
  const navigation = useNavigation()
  const { articles } = useCatalog()
  const link = (
    <SectionLink label='See all' aria-label='See all articles' onPress={() => navigation.navigate('Articles')} />
  )

  return (
    <Section title='Latest articles' accessory={link}>
      {articles.slice(0, MAX_ARTICLE_COUNT).map(article => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </Section>
  )
}
