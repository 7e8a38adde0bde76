import { useToast } from '../../context/ToastContext'
import { blockedAuthorsCollection } from '../../store/collections/blockedAuthors'
import { useCollection } from '../useCollection'
import { useUndoToast } from '../useUndoToast'

function removeAuthor(authors, authorId) {
  return authors.filter(author => author.authorId !== authorId)
}

export function useBlockedAuthors() {
  const [blockedAuthors, updateBlockedAuthors] = useCollection(blockedAuthorsCollection)
  const showToast = useToast()
  const showUndoToast = useUndoToast()
  const isAuthorBlocked = ({ authorId }) => blockedAuthors.some(author => author.authorId === authorId)

  async function unblockAuthor({ authorId, authorName }) {
    if (await updateBlockedAuthors(authors => removeAuthor(authors, authorId))) {
      showToast(`${authorName} is unblocked`)
    }
  }

  async function blockAuthor({ authorId, authorName }) {
    const author = { authorId, authorName }
    if (await updateBlockedAuthors(authors => [...removeAuthor(authors, authorId), author])) {
      showUndoToast(`${authorName} is blocked on this phone`, () => unblockAuthor(author))
    }
  }

  return { blockedAuthors, isAuthorBlocked, blockAuthor, unblockAuthor }
}
