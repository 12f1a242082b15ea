/** Passes push messages to the previewed phones, and holds them for a phone that is away. */
export function createPushRelay () {
  const listenerByToken = new Map()
  let heldEntries = []

  function relayMessage ({ token, message }) {
    const listener = listenerByToken.get(token)
    if (listener) listener(message)
    else heldEntries.push({ token, message })
  }

  function subscribeToMessages (token, listener) {
    listenerByToken.set(token, listener)
    const entries = heldEntries
    heldEntries = []
    entries.forEach(relayMessage)

    return () => {
      if (listenerByToken.get(token) === listener) listenerByToken.delete(token)
    }
  }

  return { relayMessage, subscribeToMessages }
}
