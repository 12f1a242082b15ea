// The purchases here need a test server that has the fake receipt verifier.
import { createTestUser, getResponseData, insertTakes } from '#test/helpers/server/index.js'
import { buildFakePurchase } from './fake-billing-service.js'

export async function getPlan ({ client }) {
  return (await getResponseData(client.get('/me'))).plan
}

export async function getPool ({ client }) {
  return (await getResponseData(client.get('/seats'))).pool
}

export async function buySeats ({ client, user }, seatCount) {
  const purchase = buildFakePurchase(`app.takesheet.seats${seatCount}`, user.id)
  await getResponseData(client.post('/billing/verify', purchase))
  return purchase
}

export function postSeatCode ({ client }, code) {
  return client.post('/seats/redeem', { code })
}

/** Like `createTestUser`, with the seat `purchase` and the pool's `code`. */
export async function createTeacher (testServer, { seatCount = 3, ...columns } = {}) {
  const account = await createTestUser(testServer, columns)
  const purchase = await buySeats(account, seatCount)
  const { code } = await getPool(account)
  return { ...account, purchase, code }
}

/** Like `createTestUser`, with a seat and the `albumId` shared with `teacher`. */
export async function createStudent (testServer, teacher, columns) {
  const account = await createTestUser(testServer, columns)
  return { ...account, ...await getResponseData(postSeatCode(account, teacher.code)) }
}

/** Creates the students one after another, so their claims are in the order of the result. */
export async function createStudents (testServer, teacher, studentCount) {
  const students = []
  while (students.length < studentCount) students.push(await createStudent(testServer, teacher))
  return students
}

export async function endSubscription ({ context }, { client, purchase }) {
  context.receiptVerifier.expireReceipt(purchase.receipt)
  await getResponseData(client.post('/billing/verify', purchase))
}

/** Uses `durationMs` of the owner's plan with a `ready` take that has no audio. Returns its id. */
export async function insertUsage ({ database }, owner, durationMs, name = 'Rehearsal') {
  const [takeId] = await insertTakes(database, owner, 1, { name, durationMs, status: 'ready' })
  return takeId
}
