// iOS presents one modal at a time, and ignores a second one until the first is dismissed. So
// sheets share a lock: the newest request is shown once the presented sheet has left the screen.

import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState
} from 'react'

const SheetQueueContext = createContext(null)

export function SheetQueueProvider ({ children }) {
  const [requestedIds, setRequestedIds] = useState([])
  const [presentedId, setPresentedId] = useState(null)
  const newestId = requestedIds.at(-1)
  const queue = useMemo(
    () => ({ newestId, presentedId, setRequestedIds, setPresentedId }),
    [newestId, presentedId]
  )
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>
}

/** Returns whether the caller may show its modal. It calls `releaseLock` once that is dismissed. */
export function useModalLock (isRequested) {
  const id = useId()
  const { newestId, presentedId, setRequestedIds, setPresentedId } = useContext(SheetQueueContext)
  const isShown = isRequested && newestId === id && (presentedId === null || presentedId === id)

  const releaseLock = useCallback(
    () => setPresentedId(currentId => currentId === id ? null : currentId),
    [id, setPresentedId]
  )

  useLayoutEffect(() => {
    if (!isRequested) return
    setRequestedIds(ids => [...ids, id])
    return () => setRequestedIds(ids => ids.filter(otherId => otherId !== id))
  }, [id, isRequested, setRequestedIds])

  useLayoutEffect(() => {
    if (isShown && presentedId === null) setPresentedId(id)
  }, [id, isShown, presentedId, setPresentedId])

  useLayoutEffect(() => releaseLock, [releaseLock])

  return { isShown, releaseLock }
}
