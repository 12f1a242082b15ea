// Every value is in points.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const PAGE_MARGIN = SPACING.lg
export const BORDER_WIDTH = 1

export const SIZES = {
  touchTarget: 44,
  control: 48,
  smallControl: 36,
  menuRow: 52,
  listRow: 62,
  recordButton: 64
}

/** Returns the `hitSlop` that extends a control of `size` to a full touch target. */
export function getHitSlop (size) {
  return Math.max(0, (SIZES.touchTarget - size) / 2)
}
