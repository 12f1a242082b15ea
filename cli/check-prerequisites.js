import {
  checkChromium, checkFfmpeg, checkPostgresql, requirePrerequisites
} from '#dev/prerequisites.js'

await requirePrerequisites([checkPostgresql, checkFfmpeg, checkChromium])
