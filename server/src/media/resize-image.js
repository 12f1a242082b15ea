import sharp from 'sharp'

import { MediaError } from './media-error.js'

const JPEG_QUALITY = 85

// Only photo formats are decoded. libvips would also render SVG, which can take unbounded time.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Uhdr']
    .map(format => `VipsForeignLoad${format}Buffer`)
})

/** Returns an upright square JPEG, cropped at the centre, without the source's metadata. */
export async function resizeImage (bytes, sidePx) {
  try {
    // Some phone cameras write JPEGs that decode with warnings.
    return await sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(sidePx, sidePx)
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
  } catch (error) {
    throw new MediaError('unsupported_image', 'bytes are not a decodable image', { cause: error })
  }
}
