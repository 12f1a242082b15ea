import which from 'which'

import { runAdminStatement } from './database.js'
import { CHROMIUM_PATH, DATABASE_URL } from './environment.js'

const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/]*\/[^/?]+/
const DATABASE_URL_ADVICE = 'set DATABASE_URL in the environment or in .env (see .env.example)'
const CREATE_PRIVILEGE_QUERY =
  'select 1 from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)'

/** Each check resolves with a message that says what to do, or with null when it passes. */
export async function checkPostgresql () {
  if (!DATABASE_URL_PATTERN.test(DATABASE_URL) || !URL.canParse(DATABASE_URL)) {
    return 'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.'
  }

  const { host, username } = new URL(DATABASE_URL)
  try {
    const rows = await runAdminStatement(CREATE_PRIVILEGE_QUERY)
    if (rows.length > 0) return null
    return `The PostgreSQL login "${username}" lacks CREATEDB. Grant it, or ${DATABASE_URL_ADVICE}.`
  } catch (error) {
    // Only an error that the server sent has a severity.
    if (error.severity) {
      return `PostgreSQL at ${host} refused the login "${username}": ${error.message}. ` +
        `Create that login as the README shows, or ${DATABASE_URL_ADVICE}.`
    }
    return `Cannot connect to PostgreSQL at ${host} (${error.code ?? error.message}). ` +
      `Start it, or ${DATABASE_URL_ADVICE}.`
  }
}

export async function checkFfmpeg () {
  for (const command of ['ffmpeg', 'ffprobe']) {
    if (await which(command, { nothrow: true })) continue
    return `${command} is not on PATH. Install ffmpeg, for example with ` +
      '`brew install ffmpeg` or `apt install ffmpeg`.'
  }
  return null
}

export async function checkChromium () {
  if (await which(CHROMIUM_PATH, { nothrow: true })) return null
  return `The browser "${CHROMIUM_PATH}" was not found. Install Chromium, or set CHROMIUM_PATH ` +
    'to the executable of Chromium or Chrome.'
}

/** Runs `checks`. If any fails, prints every message and ends the process. */
export async function requirePrerequisites (checks) {
  const messages = (await Promise.all(checks.map(runCheck => runCheck()))).filter(Boolean)
  if (messages.length === 0) return
  console.error(messages.join('\n'))
  process.exit(1)
}
