import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { MAX_ALBUM_TITLE_LENGTH, WRONG_SEAT_CODE_RATE_LIMIT } from '@takesheet/common/limits.js'
import {
  createStudent, createStudents, createTeacher, endSubscription, postSeatCode
} from '#test/helpers/billing/fixtures.js'
import {
  assertApiError, assertFields, createTestUser, getResponseData, setUpServer
} from '#test/helpers/server/index.js'

const WRONG_CODE = 'ZZZZZZZZ'

const testServer = await setUpServer()

function runConcurrently (count, callback) {
  return Promise.all(Array.from({ length: count }, (_, index) => callback(index)))
}

describe('redeeming a code', () => {
  test("sets the student's plan to seat", async () => {
    const student = await createStudent(testServer, await createTeacher(testServer))

    assertFields(student.user, { plan: 'seat', limitSeconds: 54_000 })
  })

  test('creates an album of the two, named after them and owned by the teacher', async () => {
    const teacher = await createTeacher(testServer, { displayName: 'Kim' })

    const student = await createStudent(testServer, teacher, { displayName: 'Liis' })

    const { album, members } = (await student.client.get(`/albums/${student.albumId}`)).data
    assertFields(album, { title: 'Kim & Liis', createdBy: teacher.user.id })
    assert.deepEqual(members.map(member => member.displayName).sort(), ['Kim', 'Liis'])
  })

  test('fits two long names into the album title', async () => {
    const teacher = await createTeacher(testServer, { displayName: 'K'.repeat(60) })

    const student = await createStudent(testServer, teacher, { displayName: 'L'.repeat(60) })

    const { album } = (await student.client.get(`/albums/${student.albumId}`)).data
    assert.match(album.title, /^K+ & L+$/)
    assert.ok(album.title.length <= MAX_ALBUM_TITLE_LENGTH)
  })

  test("gives no access to another student's album", async () => {
    const [first, second] = await createStudents(testServer, await createTeacher(testServer), 2)

    assertApiError(await second.client.get(`/albums/${first.albumId}`), 404, 'not_found')
  })

  test('ignores case, spaces and hyphens', async () => {
    const { code } = await createTeacher(testServer)
    const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase()

    assert.equal((await postSeatCode(await createTestUser(testServer), typedCode)).status, 200)
  })

  test('uses the same seat and album when repeated in a full pool', async () => {
    const teacher = await createTeacher(testServer)
    const [student] = await createStudents(testServer, teacher, 3)

    assert.equal((await postSeatCode(student, teacher.code)).data.albumId, student.albumId)
  })

  test('does not readmit a student who was removed from the album', async () => {
    const teacher = await createTeacher(testServer)
    const student = await createStudent(testServer, teacher)
    await teacher.client.delete(`/albums/${student.albumId}/members/${student.user.id}`)

    await getResponseData(postSeatCode(student, teacher.code))

    assertApiError(await student.client.get(`/albums/${student.albumId}`), 404, 'not_found')
  })

  test('gives the last seat to one of several concurrent students', async () => {
    const teacher = await createTeacher(testServer)
    await createStudents(testServer, teacher, 2)
    const accounts = await runConcurrently(4, () => createTestUser(testServer))

    const responses = await runConcurrently(4, index => postSeatCode(accounts[index], teacher.code))

    const outcomes = responses.map(({ data }) => data.code ?? data.user.plan)
    assert.deepEqual(outcomes.sort(), ['seat', 'seats_full', 'seats_full', 'seats_full'])
  })

  test("refuses the teacher's own code", async () => {
    const teacher = await createTeacher(testServer)

    assertApiError(await postSeatCode(teacher, teacher.code), 409, 'own_seat_code')
  })

  test('refuses the code of an ended subscription', async () => {
    const teacher = await createTeacher(testServer)
    await endSubscription(testServer, teacher)

    const response = await postSeatCode(await createTestUser(testServer), teacher.code)

    assertApiError(response, 410, 'seats_ended')
  })
})

describe('wrong codes', () => {
  const { maxCount } = WRONG_SEAT_CODE_RATE_LIMIT

  test('block a correct code once the limit is reached', async () => {
    const { code } = await createTeacher(testServer)
    const account = await createTestUser(testServer)
    await runConcurrently(maxCount, () => postSeatCode(account, WRONG_CODE))

    assertApiError(await postSeatCode(account, code), 429, 'too_many_seat_attempts')
  })

  test('are the only attempts that count', async () => {
    const student = await createStudent(testServer, await createTeacher(testServer))
    await runConcurrently(maxCount - 1, () => postSeatCode(student, WRONG_CODE))

    assertApiError(await postSeatCode(student, WRONG_CODE), 404, 'seat_code_invalid')
  })
})

describe('replacing the code', () => {
  test('makes only the new code valid', async () => {
    const teacher = await createTeacher(testServer)
    const account = await createTestUser(testServer)

    const { pool } = await getResponseData(teacher.client.post('/seats/code'))

    assertApiError(await postSeatCode(account, teacher.code), 404, 'seat_code_invalid')
    assert.equal((await postSeatCode(account, pool.code)).status, 200)
  })

  test('answers 404 for a user without a pool', async () => {
    const { client } = await createTestUser(testServer)

    assertApiError(await client.post('/seats/code'), 404, 'not_found')
  })
})
