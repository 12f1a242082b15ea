import { memo, useCallback, useEffect, useImperativeHandle, useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectMutations } from '#core/queue/index.js'
import { selectUserId } from '#core/session/index.js'
import { List } from '#views/components/index.js'

import { selectCommentItems } from './comment-items.js'
import { CommentRow } from './comment-row.jsx'
import { CommentsPlaceholder } from './comments-placeholder.jsx'
import { OwnCommentSheets } from './own-comment-sheets.jsx'

/** Scroll events within this time of `scrollToComment` are its animation. */
const AUTO_SCROLL_DURATION_MS = 1500

function getItemType ({ comment }) {
  return comment.parentId ? 'reply' : 'comment'
}

function selectLastPostedCommentId (state) {
  return selectMutations(state).findLast(({ type }) => type === 'createComment')?.payload.commentId
}

/**
 * A take's comments. `ref` receives `scrollToComment(commentId)`. `onUserScroll` receives the
 * offset whenever the user scrolls.
 */
export const CommentList = memo(function CommentList ({
  ref, take, activeCommentId, minContentHeight, onUserScroll
}) {
  const listRef = useRef(null)
  const sheetsRef = useRef(null)
  const autoScrollEndMsRef = useRef(0)
  const isMotionReduced = useReducedMotion()
  const items = useSelector(state => selectCommentItems(state, take.id))
  const userId = useSelector(selectUserId)
  const postedCommentId = useSelector(selectLastPostedCommentId)
  const revealedCommentIdRef = useRef(postedCommentId)

  const scrollToComment = useCallback(async commentId => {
    const index = items.findIndex(item => item.id === commentId)
    if (index === -1) return
    autoScrollEndMsRef.current = Date.now() + AUTO_SCROLL_DURATION_MS
    await listRef.current.scrollToIndex({ index, animated: !isMotionReduced })
    // FlashList stops short of the bottom padding, which leaves the last rows under the home bar.
    const layout = listRef.current?.getLayout(index)
    if (layout) listRef.current.scrollToOffset({ offset: layout.y, animated: !isMotionReduced })
  }, [isMotionReduced, items])

  useImperativeHandle(ref, () => ({ scrollToComment }), [scrollToComment])

  useEffect(() => {
    if (postedCommentId === revealedCommentIdRef.current) return
    revealedCommentIdRef.current = postedCommentId
    scrollToComment(postedCommentId)
  }, [postedCommentId, scrollToComment])

  function handleScroll ({ nativeEvent }) {
    if (Date.now() > autoScrollEndMsRef.current) onUserScroll(nativeEvent.contentOffset.y)
  }

  const handleOpenMenu = useCallback(comment => sheetsRef.current.openMenu(comment), [])
  const renderItem = useCallback(({ item: { comment, parent, isThreadEnd } }) => (
    <CommentRow
      albumId={take.albumId}
      comment={comment}
      parent={parent}
      isThreadEnd={isThreadEnd}
      isOwn={comment.authorId === userId}
      activeCommentId={activeCommentId}
      onOpenMenu={handleOpenMenu}
    />
  ), [activeCommentId, handleOpenMenu, take.albumId, userId])

  return (
    <>
      <List
        ref={listRef}
        hasRecordButton
        testID='comment-list'
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListEmptyComponent={<CommentsPlaceholder take={take} />}
        contentContainerStyle={{ minHeight: minContentHeight }}
        onScroll={handleScroll}
      />
      <OwnCommentSheets ref={sheetsRef} />
    </>
  )
})
