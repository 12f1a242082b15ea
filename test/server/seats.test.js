import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getLimitMs } from '@takesheet/common/plans.js'
import {
  buySeats, createStudent, createStudents, createTeacher, endSubscription, getPlan, getPool,
  postSeatCode
} from '#test/helpers/billing/fixtures.js'
import {
  assertApiError, assertFields, connectSocket, createAlbum, createTake, createTrack,
  getResponseData, getSnapshot, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()

function releaseSeat (teacher, student) {
  return getResponseData(teacher.client.delete(`/seats/claims/${student.user.id}`))
}

async function addTake ({ client }, albumId, durationMs) {
  const track = await createTrack(client, { albumId })
  return createTake(client, { trackId: track.id, durationMs })
}

describe('buying seats', () => {
  test('creates a pool with a code and its link', async () => {
    const pool = await getPool(await createTeacher(testServer))

    assert.match(pool.code, /^[A-Z\d]{8}$/)
    assertFields(pool, { seats: 3, url: `https://takesheet.example/seat/${pool.code}` })
  })

  test('leaves the seat plan to a teacher who is also a student', async () => {
    const student = await createStudent(testServer, await createTeacher(testServer))

    await buySeats(student, 3)

    assert.equal(await getPlan(student), 'seat')
  })

  test('gives the teacher the paid tier', async () => {
    assert.equal(await getPlan(await createTeacher(testServer)), 'pro')
  })
})

describe('the list of students', () => {
  test("counts only the student's live takes in the shared album", async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    const { createdAt: lastTakeAt } = await addTake(student, student.albumId, 1000)
    await addTake(teacher, student.albumId, 2000)
    await addTake(student, (await createAlbum(student.client)).id, 4000)
    await student.client.delete(`/takes/${(await addTake(student, student.albumId, 8000)).id}`)

    const { students } = await getPool(teacher)

    assertFields(students[0], { id: student.user.id, takeCount: 1, durationMs: 1000, lastTakeAt })
  })

  test('reveals nothing about an album that the teacher has left', async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    await addTake(student, student.albumId, 1000)
    await teacher.client.delete(`/albums/${student.albumId}/members/${teacher.user.id}`)

    const { students } = await getPool(teacher)

    assertFields(students[0], { albumId: null, takeCount: 0, durationMs: 0, lastTakeAt: null })
  })
})

describe('freeing a seat', () => {
  test("ends the student's plan", async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)

    await releaseSeat(teacher, student)

    assert.equal(await getPlan(student), 'free')
  })

  test("keeps the student's takes, even over the free limit", async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    const take = await addTake(student, student.albumId, 2 * getLimitMs('free'))

    await releaseSeat(teacher, student)

    const { takes } = await getSnapshot(student.client, student.albumId)
    assert.deepEqual(takes.map(({ id }) => id), [take.id])
  })

  test('lets another student take it', async () => {
    const teacher = await createTeacher(testServer)
    const [student] = await createStudents(testServer, teacher, 3)

    await releaseSeat(teacher, student)

    assert.equal((await createStudent(testServer, teacher)).user.plan, 'seat')
  })

  test('keeps the album for a student who returns', async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    await releaseSeat(teacher, student)

    const { albumId, user } = await getResponseData(postSeatCode(student, teacher.code))

    assert.deepEqual([albumId, user.plan], [student.albumId, 'seat'])
  })

  test("does not affect another teacher's student", async () => {
    const student = await createStudent(testServer, await createTeacher(testServer))

    await releaseSeat(await createTeacher(testServer), student)

    assert.equal(await getPlan(student), 'seat')
  })
})

describe('a downgrade from 10 seats to 3', () => {
  async function createDowngradedPool () {
    const teacher = await createTeacher(testServer, { seatCount: 10 })
    const students = await createStudents(testServer, teacher, 5)
    await buySeats(teacher, 3)
    await endSubscription(testServer, teacher)
    return { teacher, students }
  }

  test('suspends the newest claims', async () => {
    const { teacher } = await createDowngradedPool()

    const { students } = await getPool(teacher)

    const suspensions = students.map(student => student.isSuspended)
    assert.deepEqual(suspensions, [false, false, false, true, true])
  })

  test('gives a freed seat to the oldest suspended claim', async () => {
    const { teacher, students } = await createDowngradedPool()

    await releaseSeat(teacher, students[0])

    const plans = await Promise.all(students.map(getPlan))
    assert.deepEqual(plans, ['free', 'seat', 'seat', 'seat', 'free'])
  })

  test('answers a suspended student with seats_full', async () => {
    const { teacher, students } = await createDowngradedPool()

    assertApiError(await postSeatCode(students.at(-1), teacher.code), 409, 'seats_full')
  })
})

describe('the end of the subscription', () => {
  test("ends the student's plan and emits user:changed", async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    const { waitForEvent } = await connectSocket(testServer.baseUrl, student.token)

    await endSubscription(testServer, teacher)

    await waitForEvent('user:changed')
    assert.equal(await getPlan(student), 'free')
  })

  test('keeps the claims for a new subscription', async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    await endSubscription(testServer, teacher)

    await buySeats(teacher, 3)

    assert.equal(await getPlan(student), 'seat')
  })
})
