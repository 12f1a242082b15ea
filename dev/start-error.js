import { PORT } from './environment.js'

export function describeStartError (error) {
  if (error.code !== 'EADDRINUSE') return error.stack
  const variableName = error.port === Number(PORT) ? 'PORT' : 'PREVIEW_PORT'
  return `Port ${error.port} is in use. Stop what uses it, or set ${variableName} to another.`
}
