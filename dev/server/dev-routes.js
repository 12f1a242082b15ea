/** The routes behind the preview's panel and stand-ins. The API serves none of them. */
export async function registerDevRoutes (server, options) {
  const { deviceProxy, pushRelay, listEmails, createTestSession } = options

  server.get('/emails', async () => ({ emails: listEmails() }))

  server.post('/sessions', ({ body }) => createTestSession(body.email))

  server.put('/devices/:deviceId/connection', async ({ params, body }) => {
    deviceProxy.setConnection(params.deviceId, body)
    return {}
  })

  server.get('/push-messages/:token', ({ params }, reply) => {
    const response = reply.hijack().raw
    response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders()
    const unsubscribe = pushRelay.subscribeToMessages(params.token, message => {
      response.write(`data: ${JSON.stringify(message)}\n\n`)
    })
    response.on('close', unsubscribe)
  })
}
