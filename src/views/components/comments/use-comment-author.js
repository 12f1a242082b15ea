import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectMember } from '#core/library/index.js'

/** Returns the author for MemberAvatar, with a `label` that also names a deleted account. */
export function useCommentAuthor (albumId, { authorId, authorName }) {
  const { t } = useTranslation()
  const member = useSelector(state => selectMember(state, albumId, authorId))
  const author = member ?? { id: authorId, displayName: authorName }
  return { ...author, label: author.displayName ?? t('comments.deletedAuthor') }
}
