import { useImperativeHandle, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { removeComment } from '#core/comments/index.js'
import { openComposer } from '#core/composer/index.js'
import { ActionSheet, ConfirmSheet } from '#views/components/index.js'

import { CommentQuote } from './comment-quote.jsx'

/** Edit and delete for the user's own comment. `ref` receives `openMenu(comment)`. */
export function OwnCommentSheets ({ ref }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [{ comment, sheetName }, setSheet] = useState({})

  useImperativeHandle(ref, () => ({
    openMenu: chosenComment => setSheet({ comment: chosenComment, sheetName: 'menu' })
  }), [])

  if (!comment) return null
  const { id: commentId, takeId, atMs, body } = comment
  const closeSheet = () => setSheet({ comment })
  const excerpt = <CommentQuote numberOfLines={3}>{body}</CommentQuote>

  function handleDelete () {
    closeSheet()
    dispatch(removeComment({ takeId, commentId }))
  }

  const actions = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => dispatch(openComposer({ takeId, commentId, atMs, body }))
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDanger: true,
      onPress: () => setSheet({ comment, sheetName: 'delete' })
    }
  ]

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={t('comments.ownTitle')}
        actions={actions}
        onClose={closeSheet}
      >
        {excerpt}
      </ActionSheet>
      <ConfirmSheet
        isDanger
        isVisible={sheetName === 'delete'}
        title={t('comments.deleteTitle')}
        message={t('comments.deleteMessage')}
        confirmLabel={t('comments.deleteComment')}
        onConfirm={handleDelete}
        onClose={closeSheet}
      >
        {excerpt}
      </ConfirmSheet>
    </>
  )
}
