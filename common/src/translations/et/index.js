import album from './album.js'
import chooseTrack from './choose-track.js'
import comments from './comments.js'
import common from './common.js'
import edits from './edits.js'
import emails from './emails.js'
import errors from './errors.js'
import imports from './imports.js'
import invite from './invite.js'
import legal from './legal.js'
import library from './library.js'
import notifications from './notifications.js'
import offline from './offline.js'
import plan from './plan.js'
import player from './player.js'
import recorder from './recorder.js'
import seats from './seats.js'
import settings from './settings.js'
import signIn from './sign-in.js'
import system from './system.js'
import track from './track.js'
import trash from './trash.js'
import web from './web.js'

export default {
  album,
  chooseTrack,
  comments,
  common,
  edits,
  emails,
  errors,
  imports,
  invite,
  legal,
  library,
  notifications,
  offline,
  plan,
  player,
  recorder,
  seats,
  settings,
  signIn,
  system,
  track,
  trash,
  web
}
