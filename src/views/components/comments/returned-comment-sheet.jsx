import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  dismissReturnedComment, restoreReturnedComment, selectReturnedComment
} from '#core/comments/index.js'
import { getErrorMessageKeys, showToast, showUndoToast } from '#core/toasts/index.js'
import { ConfirmSheet } from '#views/components/index.js'
import { useServices } from '#views/hooks/use-services.js'

import { CommentQuote } from './comment-quote.jsx'

function getReasonKeys (errorCode) {
  return errorCode === 'not_found' ? 'comments.targetGone' : getErrorMessageKeys(errorCode)
}

/** Shows the text of a refused or discarded comment, so that its author can copy it. */
export function ReturnedCommentSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clipboard } = useServices()
  const comment = useSelector(selectReturnedComment)

  async function handleCopy () {
    await clipboard.writeText(comment.body)
    dispatch(dismissReturnedComment())
    dispatch(showToast({ messageKey: 'comments.copied' }))
  }

  function handleDiscard () {
    const undoAction = restoreReturnedComment(comment)
    dispatch(dismissReturnedComment())
    dispatch(showUndoToast({ messageKey: 'comments.discarded', undoAction }))
  }

  return (
    <ConfirmSheet
      isVisible={Boolean(comment)}
      title={t('comments.returnedTitle')}
      message={comment?.errorCode && t(getReasonKeys(comment.errorCode))}
      confirmLabel={t('comments.copyText')}
      cancelLabel={t('common.discard')}
      onConfirm={handleCopy}
      onClose={handleDiscard}
    >
      <CommentQuote selectable>{comment?.body}</CommentQuote>
    </ConfirmSheet>
  )
}
