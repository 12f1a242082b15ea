import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { closeComposer, selectIsComposerOpen } from '#core/composer/index.js'
import { selectIsAppActive } from '#core/device/index.js'
import { isTakeNew } from '#core/library/index.js'
import { seekToComment, selectCurrentTake } from '#core/player/index.js'
import { selectUserId } from '#core/session/index.js'
import { selectTakeDetails, selectTakeLoadErrorCode } from '#core/take-data/index.js'
import { markTakeOpened } from '#core/takes/index.js'
import { SIZES, useTheme } from '#styles/index.js'
import { CommentComposer } from '#views/components/comments/comment-composer.jsx'
import { CommentList } from '#views/components/comments/comment-list.jsx'
import { CommentsHeader } from '#views/components/comments/comments-header.jsx'
import { Divider } from '#views/components/index.js'
import { PlayerNotice } from '#views/components/player/player-notice.jsx'
import { PlayerPanel } from '#views/components/player/player-panel.jsx'
import { PageLayout, useBottomInset } from '#views/layouts/index.js'
import { useIsFocused } from '#views/navigation/index.js'

import { MissingTake } from './missing-take.jsx'
import { usePanelCollapse } from './use-panel-collapse.js'

function selectIsTakeOnScreen (state, takeId) {
  const isLoaded = Boolean(selectTakeDetails(state, takeId)) && !selectTakeLoadErrorCode(state)
  return isLoaded && selectIsAppActive(state)
}

/** Clears the take's "new" mark once the user can see its comments. */
function useOpenedMark (take) {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const isOnScreen = useSelector(state => selectIsTakeOnScreen(state, take.id))
  const isNew = isTakeNew(take, useSelector(selectUserId))
  const { albumId, id: takeId, lastCommentAt: seenCommentAt } = take
  const shouldMark = isFocused && isOnScreen && isNew

  useEffect(() => {
    if (shouldMark) dispatch(markTakeOpened({ albumId, takeId, seenCommentAt }))
  }, [albumId, dispatch, seenCommentAt, shouldMark, takeId])
}

function Player ({ take }) {
  const dispatch = useDispatch()
  const { isDark } = useTheme()
  const listRef = useRef(null)
  const activeCommentId = useSharedValue(undefined)
  const isComposing = useSelector(selectIsComposerOpen)
  const { isCollapsed, minContentHeight, handleScroll, expandPanel } = usePanelCollapse()
  const recordButtonTop = useBottomInset() + SIZES.recordButton
  const [isListShort, setIsListShort] = useState(false)
  useOpenedMark(take)

  // The composer and the scroll position belong to one take.
  useEffect(() => {
    expandPanel()
    return () => dispatch(closeComposer())
  }, [dispatch, expandPanel, take.id])

  const handlePinPress = useCallback(comment => {
    dispatch(seekToComment(comment.atMs))
    listRef.current.scrollToComment(comment.id)
  }, [dispatch])

  // On a small phone, a banner pushes the comments' header down to the record button.
  function handleListLayout ({ nativeEvent }) {
    setIsListShort(nativeEvent.layout.height < recordButtonTop)
  }

  return (
    <PageLayout hasDarkTop footer={isComposing && <CommentComposer />}>
      <PlayerPanel
        take={take}
        isCollapsed={isCollapsed}
        isComposing={isComposing}
        activeCommentId={activeCommentId}
        onExpand={expandPanel}
        onPinPress={handlePinPress}
      />
      {/* In the dark theme, nothing else separates the comments from the panel. */}
      {isDark && <Divider colour='border' />}
      <View style={styles.comments}>
        {!isComposing && <PlayerNotice />}
        {!isComposing && <CommentsHeader takeId={take.id} isBesideRecordButton={isListShort} />}
        <View onLayout={handleListLayout} style={styles.comments}>
          <CommentList
            key={take.id}
            ref={listRef}
            take={take}
            activeCommentId={activeCommentId}
            minContentHeight={minContentHeight}
            onUserScroll={handleScroll}
          />
        </View>
      </View>
    </PageLayout>
  )
}

export function PlayerPage () {
  const take = useSelector(selectCurrentTake)
  const [lastTrackId, setLastTrackId] = useState()
  if (take && take.trackId !== lastTrackId) setLastTrackId(take.trackId)
  return take ? <Player take={take} /> : <MissingTake trackId={lastTrackId} />
}

const styles = StyleSheet.create({
  comments: { flex: 1, overflow: 'hidden' }
})
