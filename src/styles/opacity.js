export const OPACITY = { pressed: 0.6, pending: 0.6, disabled: 0.4 }
