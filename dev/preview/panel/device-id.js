// A device id is one label of a host name.
const DEVICE_ID_PATTERN = /^[a-z0-9-]{1,63}$/

/** Resolves with whether no other window shows `deviceId`. The lock lasts as long as the page. */
function lockDevice (deviceId) {
  return new Promise(resolve => {
    navigator.locks.request(`device:${deviceId}`, { ifAvailable: true }, lock => {
      resolve(lock !== null)
      return lock && new Promise(() => {})
    })
  })
}

/** Returns `requestedId` if it is valid, or else the first numbered phone that no window shows. */
export async function claimDeviceId (requestedId) {
  if (DEVICE_ID_PATTERN.test(requestedId ?? '')) {
    await lockDevice(requestedId)
    return requestedId
  }
  let phoneNumber = 1
  while (!await lockDevice(`phone-${phoneNumber}`)) phoneNumber++
  return `phone-${phoneNumber}`
}
