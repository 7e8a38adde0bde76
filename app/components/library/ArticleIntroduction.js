import { formatArticleDetails } from '../../domain/articles'
import { Introduction } from '../core/Introduction'

export function ArticleIntroduction({ article, titleVariant }) {
  return (
    <Introduction
      label={formatArticleDetails(article)}
      title={article.title}
      titleVariant={titleVariant}
      description={article.summary}
    />
  )
}
