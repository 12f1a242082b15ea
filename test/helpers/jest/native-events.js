const unsubscribers = []

/** Calls the listeners that were passed to the mock `addListener(eventName, listener)`. */
export async function emitNativeEvent (addListener, eventName, payload) {
  const calls = addListener.mock.calls.filter(([name]) => name === eventName)
  await Promise.all(calls.map(([, listener]) => listener(payload)))
}

/** Returns an array that collects what `subscribe` passes to its listener. */
export function collectEvents (subscribe) {
  const events = []
  unsubscribers.push(subscribe(event => events.push(event)))
  return events
}

afterEach(() => {
  for (const unsubscribe of unsubscribers.splice(0)) unsubscribe()
})
