import { useToast } from '../../context/ToastContext'
import { blockedAuthorsCollection } from '../../store/collections/blockedAuthors'
import { useCollection } from '../useCollection'

function removeAuthor(authors, authorId) {
  return authors.filter(author => author.authorId !== authorId)
}

export function useBlockedAuthors() {
  const [blockedAuthors, updateBlockedAuthors] = useCollection(blockedAuthorsCollection)
  const showToast = useToast()
  const isAuthorBlocked = ({ authorId }) => blockedAuthors.some(author => author.authorId === authorId)

  async function unblockAuthor({ authorId, authorName }) {
    if (await updateBlockedAuthors(authors => removeAuthor(authors, authorId))) {
      showToast(`${authorName} is unblocked`)
    }
  }

  async function blockAuthor({ authorId, authorName }) {
    const author = { authorId, authorName }
    if (await updateBlockedAuthors(authors => [...removeAuthor(authors, authorId), author])) {
      showToast(`${authorName} is blocked on this phone`, { label: 'Undo', onPress: () => unblockAuthor(author) })
    }
  }

  return { blockedAuthors, isAuthorBlocked, blockAuthor, unblockAuthor }
}
