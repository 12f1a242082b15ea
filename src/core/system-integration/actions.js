import { createAction } from '@reduxjs/toolkit'

/** Something that the widgets, the icon menu, system search or voice commands show has changed. */
export const requestSystemSnapshot = createAction('systemIntegration/requestSystemSnapshot')
