// `npm run dev:fake-api`: the preview on the in-memory API, without PostgreSQL or ffmpeg.
import { PORT, PREVIEW_PORT } from '../environment.js'
import { seedDatabase } from '../seed/index.js'
import { startPreviewServer } from '../server/preview-server.js'
import { createPushRelay } from '../server/push-relay.js'
import { createTokenClient } from '../server/test-sessions.js'
import { registerViteFiles } from '../server/vite-files.js'
import { describeStartError } from '../start-error.js'
import { startFakeApi } from './start-fake-api.js'

async function startServers () {
  const { baseUrl, listEmails, createTestSession } = await startFakeApi({ port: Number(PORT) })
  const preview = await startPreviewServer({
    port: Number(PREVIEW_PORT),
    apiUrl: baseUrl,
    pushRelay: createPushRelay(),
    registerFiles: registerViteFiles,
    listEmails,
    createTestSession
  })

  console.log('Preparing the test logins and their albums…')
  await seedDatabase({
    createClient: async email => createTokenClient(baseUrl, createTestSession(email).token)
  })

  console.log(`
Takesheet is running on the in-memory API. Ctrl+C stops it and discards its data.

  Preview  ${preview.url}
  API      ${baseUrl}
`)
}

try {
  await startServers()
} catch (error) {
  console.error(describeStartError(error))
  process.exit(1)
}
