import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { loadConfig } from '#server/config.js'
import { createDatabase } from '#server/database/database.js'
import { startServerProcess } from './server-process.js'
import { createTestEnvironment } from './test-server.js'

/** Creates one environment for several server processes, with a connection of the test's own. */
export async function createTestCluster () {
  const { inbox, variables, removeEnvironment } = await createTestEnvironment()
  const database = createDatabase(loadConfig(variables), console)
  const programDirectory = await mkdtemp(join(tmpdir(), 'takesheet-programs-'))
  await writeFile(join(programDirectory, 'ffmpeg'), '#!/bin/sh\nexec sleep 600\n', { mode: 0o755 })
  const serverProcesses = []

  /** The result works as the `testServer` of the fixtures. */
  async function startProcess (overrides) {
    const serverProcess = await startServerProcess({ ...variables, ...overrides })
    serverProcesses.push(serverProcess)
    return { ...serverProcess, database }
  }

  function startWorkerWithHangingFfmpeg () {
    const PATH = `${programDirectory}${delimiter}${process.env.PATH}`
    return startProcess({ SERVER_ROLE: 'worker', PATH })
  }

  async function removeCluster () {
    await Promise.all(serverProcesses.map(serverProcess => serverProcess.stopProcess()))
    await database.destroy()
    await removeEnvironment()
    await rm(programDirectory, { recursive: true })
  }

  return { inbox, variables, database, startProcess, startWorkerWithHangingFfmpeg, removeCluster }
}
