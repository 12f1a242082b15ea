import assert from 'node:assert/strict'
import { test } from 'node:test'

import sharp from 'sharp'

import { resizeImage } from '#server/media/resize-image.js'

const SIDE_PX = 32

function createImage (background) {
  return sharp({ create: { width: 60, height: 80, channels: 4, background } })
}

async function readCornerBrightness (jpegBytes) {
  const pixels = await sharp(jpegBytes).greyscale().threshold().raw().toBuffer()
  return { topLeft: pixels.at(0), bottomRight: pixels.at(-1) }
}

for (const sourceFormat of ['jpeg', 'png', 'webp', 'gif', 'avif']) {
  test(`crops ${sourceFormat} to a square JPEG`, async () => {
    const bytes = await createImage('red').toFormat(sourceFormat).toBuffer()

    const { format, width, height } = await sharp(await resizeImage(bytes, SIDE_PX)).metadata()

    assert.deepEqual([format, width, height], ['jpeg', SIDE_PX, SIDE_PX])
  })
}

test('removes EXIF metadata', async () => {
  const bytes = await createImage('red').withExif({ IFD0: { Artist: 'Mara' } }).jpeg().toBuffer()

  const { exif } = await sharp(await resizeImage(bytes, SIDE_PX)).metadata()

  assert.equal(exif, undefined)
})

test('turns a photo upright by its EXIF orientation', async () => {
  const upsideDownBytes = await createImage('black')
    .extend({ bottom: 80, background: 'white' })
    .withMetadata({ orientation: 3 })
    .jpeg()
    .toBuffer()

  const jpegBytes = await resizeImage(upsideDownBytes, SIDE_PX)

  assert.deepEqual(await readCornerBrightness(jpegBytes), { topLeft: 255, bottomRight: 0 })
})

test('fills transparent areas with white', async () => {
  const bytes = await createImage('transparent').png().toBuffer()

  const jpegBytes = await resizeImage(bytes, SIDE_PX)

  assert.deepEqual(await readCornerBrightness(jpegBytes), { topLeft: 255, bottomRight: 255 })
})

test('refuses SVG', async () => {
  const bytes = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')

  await assert.rejects(resizeImage(bytes, SIDE_PX), { code: 'unsupported_image' })
})

test('refuses an empty file', async () => {
  await assert.rejects(resizeImage(Buffer.alloc(0), SIDE_PX), { code: 'unsupported_image' })
})
