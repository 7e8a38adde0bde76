import { useNavigation } from '@react-navigation/native'
import { formatArticleDetails } from '../../domain/articles'
import * as colors from '../../style/colors'
import { Text } from '../core/Text'
import { PhotoRow } from '../recipe/PhotoRow'

export function ArticleRow({ article }) {
  const navigation = useNavigation()

  return (
    <PhotoRow
      item={article}
      title={article.title}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <Text variant='caption' color={colors.textSecondary}>
        {formatArticleDetails(article)}
      </Text>
    </PhotoRow>
  )
}
