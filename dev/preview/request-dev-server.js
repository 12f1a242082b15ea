/** Calls a route of dev/server/dev-routes.js and returns its JSON body. */
export async function requestDevServer (method, path, body) {
  const response = await fetch(`/dev${path}`, {
    method,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) })
  })
  if (!response.ok) throw new Error(`${method} /dev${path} responded ${response.status}`)
  return response.json()
}
