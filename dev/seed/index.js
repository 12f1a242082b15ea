// Fills a new database through the API. Ids derive from names and every write is idempotent, so
// the next run completes an interrupted one.
import { createHash } from 'node:crypto'
import { setTimeout as waitForTimeout } from 'node:timers/promises'

import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'

import { ALBUMS } from './albums.js'
import { SONGS_BY_TITLE } from './music/songs.js'
import { synthesizeTake } from './music/synthesize-take.js'
import { BAND_LOGINS, EMPTY_LOGIN } from './test-logins.js'

const REHEARSAL_START_HOUR = 19
const REHEARSAL_DURATION_MINUTES = 150
const POLL_INTERVAL_MS = 200
const CONVERSION_TIMEOUT_MS = 5 * MINUTE_MS

/** Returns the same version 4 UUID for the same arguments. */
function deriveId (parentId, name) {
  const hash = createHash('sha256').update(`${parentId}/${name}`).digest('hex')
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5')
}

function getRecordedAt (takeId, daysAgo) {
  const date = new Date()
  date.setDate(date.getDate() - daysAgo)
  date.setHours(REHEARSAL_START_HOUR, parseInt(takeId, 16) % REHEARSAL_DURATION_MINUTES, 0, 0)
  return date.toISOString()
}

async function uploadTake (client, { id, trackId, song, take }) {
  const tempoBpm = take.tempoBpm ?? song.tempoBpm
  const { data: { status } } = await client.post('/takes', {
    id,
    trackId,
    name: take.name,
    sourceType: 'recording',
    recordedAt: getRecordedAt(id, take.daysAgo),
    timeZone: 'UTC',
    tempoBpm
  })
  if (status !== 'uploading') return
  const wavBytes = synthesizeTake(song, { ...take, tempoBpm })
  await client.put(`/takes/${id}/source`, wavBytes, {
    headers: { 'content-type': 'application/octet-stream' }
  })
}

async function waitForConversion (client, takeId) {
  const deadlineMs = Date.now() + CONVERSION_TIMEOUT_MS
  while (true) {
    const { data: { status, failureCode } } = await client.get(`/takes/${takeId}`)
    if (status === 'ready') return
    if (status === 'failed' || Date.now() > deadlineMs) {
      throw new Error(`Seed take ${takeId} has status ${status} and failureCode ${failureCode}`)
    }
    await waitForTimeout(POLL_INTERVAL_MS)
  }
}

async function seedThread (clients, takeId, { atSeconds, done, replies = [], ...comment }) {
  const postComment = ({ author, body }, parentId) => clients.get(author).post('/comments', {
    id: deriveId(takeId, body), takeId, parentId, atMs: atSeconds * SECOND_MS, body
  })
  const { data: { id } } = await postComment(comment)
  for (const reply of replies) await postComment(reply, id)
  if (done) await clients.get(comment.author).patch(`/comments/${id}`, { done })
}

/** Adds what members do with a take once it is ready: marks, comments and listening. */
async function seedTakeActivity (clients, { id, trackId, take, members }) {
  const client = clients.get(take.uploader)
  await waitForConversion(client, id)
  if (take.colour) await client.patch(`/takes/${id}`, { colour: take.colour })
  if (take.isMain) await client.patch(`/tracks/${trackId}`, { mainTakeId: id })
  for (const thread of take.comments ?? []) await seedThread(clients, id, thread)
  await client.put(`/takes/${id}/listening`, {})

  const { data: { lastCommentAt } } = await client.get(`/takes/${id}`)
  for (const member of take.isNew ? [take.uploader] : members) {
    await clients.get(member).put(`/takes/${id}/opened`, { seenCommentAt: lastCommentAt })
  }
}

async function seedAlbum (clients, { id, title, members: [creator, ...invitees], tracks }) {
  const client = clients.get(creator)
  await client.post('/albums', { id, title })
  const { data: { token } } = await client.post(`/albums/${id}/invites`, {})
  for (const invitee of invitees) await clients.get(invitee).post(`/invites/${token}/join`, {})

  for (const track of tracks) {
    const trackId = deriveId(id, track.title)
    await client.post('/tracks', { id: trackId, albumId: id, title: track.title })
    if (track.colour) await client.patch(`/tracks/${trackId}`, { colour: track.colour })
  }
}

function listTakeEntries ({ id: albumId, members, tracks }) {
  return tracks.flatMap(({ title, takes }) => {
    const trackId = deriveId(albumId, title)
    const song = SONGS_BY_TITLE[title]
    return takes.map(take => ({ id: deriveId(trackId, take.name), trackId, song, take, members }))
  })
}

/**
 * `createClient(email)` resolves with an axios instance that is signed in as `email`. Resolves
 * with true once every take is ready, or with false when an earlier run has completed.
 */
export async function seedDatabase ({ createClient, albums = ALBUMS }) {
  // This login's display name is written last, so it marks a completed run.
  const emptyClient = await createClient(EMPTY_LOGIN.email)
  const { data: emptyUser } = await emptyClient.get('/me')
  if (emptyUser.displayName) return false

  const clients = new Map()
  for (const login of BAND_LOGINS) {
    clients.set(login, await createClient(login.email))
    await clients.get(login).patch('/me', { displayName: login.displayName })
  }

  for (const album of albums) await seedAlbum(clients, album)
  for (const [login, client] of clients) {
    const albumIds = albums.filter(album => album.members.includes(login)).map(album => album.id)
    await client.put('/me/album-order', { albumIds })
  }

  const takeEntries = albums.flatMap(listTakeEntries)
  for (const entry of takeEntries) await uploadTake(clients.get(entry.take.uploader), entry)
  for (const entry of takeEntries) await seedTakeActivity(clients, entry)

  await emptyClient.patch('/me', { displayName: EMPTY_LOGIN.displayName })
  return true
}
