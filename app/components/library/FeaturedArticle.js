import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { CatalogPhoto } from '../recipe/CatalogPhoto'
import { ArticleIntroduction } from './ArticleIntroduction'

export function FeaturedArticle({ article }) {
  const navigation = useNavigation()

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Article', { articleId: article.id })}>
      <CatalogPhoto item={article} style={styles.photo} />
      <View style={styles.text}>
        <ArticleIntroduction article={article} titleVariant='title' />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gutter },
  photo: { aspectRatio: 16 / 9 },
  text: { padding: spacing.gutter },
})
