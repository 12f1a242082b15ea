/** Passes push messages to the previewed phones, and queues them for a disconnected one. */
export function createPushRelay () {
  const listenerByToken = new Map()
  let queuedEntries = []

  function relayMessage ({ token, message }) {
    const listener = listenerByToken.get(token)
    if (listener) listener(message)
    else queuedEntries.push({ token, message })
  }

  function subscribeToMessages (token, listener) {
    listenerByToken.set(token, listener)
    const entries = queuedEntries
    queuedEntries = []
    entries.forEach(relayMessage)

    return () => {
      if (listenerByToken.get(token) === listener) listenerByToken.delete(token)
    }
  }

  return { relayMessage, subscribeToMessages }
}
