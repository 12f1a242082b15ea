// The sheets that follow picking or sharing files.
import { buildWav } from '#test/helpers/audio-files/index.js'
import { createTestUser } from '#test/helpers/server/index.js'

import { LONG_TITLE } from '../sample-data.js'
import { createOwner, openTrack, tapButton } from '../track-steps.js'

const WAV_FILES = ['Rehearsal 12 May.wav', 'ZOOM0042.WAV', 'Bridge idea.wav']
  .map(fileName => ({ fileName, bytes: buildWav() }))

export async function captureImport (scene) {
  const { harness, t, captureScreen } = scene
  const owner = await createOwner(harness)
  const phone = await openTrack(scene, owner)
  await phone.shareFiles([...WAV_FILES, { fileName: 'Set list.pdf', bytes: Buffer.from('%PDF') }])
  await phone.page.getByText('Set list.pdf').waitFor()
  await captureScreen(phone, 'unsupported')

  await tapButton(phone, t('imports.continue', { count: WAV_FILES.length }))
  await phone.page.getByRole('radio', { name: owner.track.title }).tap()
  await captureScreen(phone, 'batch')

  await phone.tapAt(phone.page.getByRole('button', { name: t('common.dismiss') }), { y: 0.01 })
  await phone.page.getByText(t('common.discard'), { exact: true }).waitFor()
  await captureScreen(phone, 'discard')
}

export async function captureFirstImport ({ harness, t, openPhone, captureScreen }) {
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  await phone.shareFiles(WAV_FILES.slice(0, 1))
  await phone.page.getByRole('heading', { name: t('chooseTrack.title') }).waitFor()
  await captureScreen(phone, 'empty-library')
}

export async function captureFullDisk ({ harness, t, openPhone, captureScreen }) {
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  await phone.page.getByText(t('library.emptyTitle')).waitFor()
  await phone.updateSettings({ isDiskFull: true })
  await phone.shareFiles([{ fileName: `${LONG_TITLE}.wav`, bytes: buildWav() }])
  await phone.page.getByText(t('imports.reasons.unreadable')).waitFor()
  await captureScreen(phone, 'phone-full')
}
