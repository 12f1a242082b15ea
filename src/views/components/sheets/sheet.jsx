import { useState } from 'react'
import { SheetModal } from './sheet-modal.jsx'

/**
 * A bottom sheet with `title`, `detail`, scrolling `children` (inside the page margins with
 * `isPadded`) and a pinned `footer`. Keep it mounted and toggle `isVisible`, and render sheets as
 * siblings, never nested. `onClose` reports a swipe, a backdrop press or Android's back button.
 * Open a system dialog, such as the share sheet, from `onHidden`: iOS closes it with the modal.
 * Once open, it focuses the TextInput of `inputRef`, or else a screen reader starts at the title.
 */
export function Sheet (props) {
  // A page has many sheets that never open, and a closed modal is slow to render.
  const [hasBeenVisible, setHasBeenVisible] = useState(false)
  if (props.isVisible && !hasBeenVisible) setHasBeenVisible(true)

  return hasBeenVisible ? <SheetModal {...props} /> : null
}
