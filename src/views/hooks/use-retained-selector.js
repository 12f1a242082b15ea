import { useSelector } from 'react-redux'

function isUnchangedOrMissing (previousValue, nextValue) {
  return nextValue === previousValue || nextValue === undefined
}

/**
 * Like `useSelector`, but keeps the last value once `selector` returns undefined. A page can so
 * keep the content of a deleted entity while it slides out.
 */
export function useRetainedSelector (selector) {
  return useSelector(selector, isUnchangedOrMissing)
}
