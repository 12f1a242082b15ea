import { combineSlices } from '@reduxjs/toolkit'

import { billingSlice } from './billing/index.js'
import { commentsSlice } from './comments/index.js'
import { composerSlice } from './composer/index.js'
import { deviceSlice } from './device/index.js'
import { downloadsSlice } from './downloads/index.js'
import { imagesSlice } from './images/index.js'
import { importsSlice } from './imports/index.js'
import { librarySlice } from './library/index.js'
import { navigationSlice } from './navigation/index.js'
import { notificationsSlice } from './notifications/index.js'
import { playerSlice } from './player/index.js'
import { preferencesSlice } from './preferences/index.js'
import { queueSlice } from './queue/index.js'
import { quotaSlice } from './quota/index.js'
import { recorderSlice } from './recorder/index.js'
import { seatsSlice } from './seats/index.js'
import { clearSession, sessionSlice } from './session/index.js'
import { signInSlice } from './sign-in/index.js'
import { takeDataSlice } from './take-data/index.js'
import { toastsSlice } from './toasts/index.js'
import { trashSlice } from './trash/index.js'
import { uploadsSlice } from './uploads/index.js'

const reduceSlices = combineSlices(
  billingSlice, commentsSlice, composerSlice, deviceSlice, downloadsSlice, imagesSlice,
  importsSlice, librarySlice, navigationSlice, notificationsSlice, playerSlice, preferencesSlice,
  queueSlice, quotaSlice, recorderSlice, seatsSlice, sessionSlice, signInSlice, takeDataSlice,
  toastsSlice, trashSlice, uploadsSlice
)

/** Resets all but the device's own state after a session, so the next account sees none of it. */
export function reduceRootState (state, action) {
  if (!clearSession.match(action)) return reduceSlices(state, action)
  return reduceSlices({ device: state.device, preferences: state.preferences }, action)
}
