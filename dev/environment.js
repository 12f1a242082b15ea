import { existsSync } from 'node:fs'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..')

const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env')
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH)

// .env.example describes these variables.
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/takesheet'
export const HOST = process.env.HOST || '127.0.0.1'
export const PORT = process.env.PORT || '3000'
export const PREVIEW_PORT = process.env.PREVIEW_PORT || '5173'
export const CHROMIUM_PATH = process.env.CHROMIUM_PATH || 'chromium'
