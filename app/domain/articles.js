import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

const HEADING_MARKER = '## '
const BULLET_MARKER = '- '

function parseBlock(block) {
  if (block.startsWith(HEADING_MARKER)) {
    return { type: 'heading', text: block.slice(HEADING_MARKER.length) }
  }
  if (block.startsWith(BULLET_MARKER)) {
    return block.split('\n').map(line => ({ type: 'bullet', text: line.slice(BULLET_MARKER.length) }))
  }
  return { type: 'paragraph', text: block }
}

/** @returns {{ type: 'heading' | 'paragraph' | 'bullet', text: string }[]} */
export function parseArticleBody(body) {
  return body.trim().split('\n\n').flatMap(parseBlock)
}

/** @returns {string} For example "Jan 8, 2027 · 3 min read". */
export function formatArticleDetails({ publishedAt, readingTimeMin }) {
  return `${format(parseISO(publishedAt), 'MMM d, yyyy')} · ${readingTimeMin} min read`
}
