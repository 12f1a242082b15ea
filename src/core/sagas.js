import { all, call, fork } from 'redux-saga/effects'

import { watchAccount } from './account/sagas.js'
import { watchAlbums } from './albums/sagas.js'
import { watchBilling } from './billing/sagas.js'
import { loadEditedComments, loadReturnedComments, watchComments } from './comments/sagas.js'
import { loadCommentDrafts, watchComposer } from './composer/sagas.js'
import { watchDevice } from './device/sagas.js'
import { loadDownloads, watchDownloads } from './downloads/sagas.js'
import { loadImages, watchImages } from './images/sagas.js'
import { watchImports, watchIncomingShares } from './imports/sagas.js'
import { watchInvites } from './invites/sagas.js'
import { loadLibrary, watchLibrary } from './library/sagas.js'
import { watchLinks } from './links/sagas.js'
import { watchNotifications, watchPushSessionEnd } from './notifications/sagas.js'
import { loadLoops, watchLoops } from './player/loop-sagas.js'
import { watchPlayer } from './player/sagas.js'
import { loadPreferences, watchPreferences } from './preferences/sagas.js'
import { watchProfile } from './profile/sagas.js'
import { loadQueue, watchQueue } from './queue/sagas.js'
import { watchQuota } from './quota/sagas.js'
import { watchRealtime } from './realtime/sagas.js'
import { watchRecorder } from './recorder/sagas.js'
import { watchSeats } from './seats/sagas.js'
import { watchRevocations } from './session/revocation-sagas.js'
import { runSessions } from './session/sagas.js'
import { watchSignIn } from './sign-in/sagas.js'
import { loadStoredData, watchStoredState } from './storage/sagas.js'
import { watchSystemIntegration } from './system-integration/sagas.js'
import { watchOpenTake } from './take-data/sagas.js'
import { watchTakes } from './takes/sagas.js'
import { watchTracks } from './tracks/sagas.js'
import { watchTrash } from './trash/sagas.js'
import { loadUploadRecords } from './uploads/record-sagas.js'
import { watchUploads } from './uploads/sagas.js'
import { superviseSaga } from './utils/saga-effects.js'

/** These run while a user is signed in, with that user's `storage` in the saga context. */
const accountSagas = [
  watchAccount, watchAlbums, watchBilling, watchComments, watchComposer, watchDownloads,
  watchImages, watchImports, watchInvites, watchLibrary, watchLoops, watchNotifications,
  watchOpenTake, watchPlayer, watchProfile, watchQueue, watchQuota, watchRealtime, watchRecorder,
  watchSeats, watchStoredState, watchTakes, watchTracks, watchTrash, watchUploads
]

function * loadAccountData () {
  yield all([
    call(loadLibrary), call(loadQueue), call(loadDownloads), call(loadReturnedComments),
    call(loadCommentDrafts), call(loadLoops)
  ])
  yield all([call(loadUploadRecords), call(loadEditedComments), call(loadImages)])
}

function * watchSessions () {
  yield call(runSessions, { loadAccountData, accountSagas })
}

const deviceSagas = [
  watchIncomingShares, watchLinks, watchPreferences, watchPushSessionEnd, watchRevocations,
  watchSessions, watchSignIn, watchSystemIntegration
]

export function * runRootSaga () {
  // This starts first, so that a failure to load is reported in the phone's language.
  yield fork(superviseSaga, watchDevice)
  yield call(loadStoredData, loadPreferences)
  yield all(deviceSagas.map(saga => call(superviseSaga, saga)))
}
