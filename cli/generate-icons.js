// Renders both platforms' icons from assets/icon.svg, and the generated covers that widgets show.
import { mkdir, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { COVER_ARTS } from '@takesheet/common/cover-art.js'
import { VERMILION } from '@takesheet/common/palette.js'
import { ART_SIZE, getPathAttributes } from '@takesheet/common/shapes.js'
import sharp from 'sharp'

const PROJECT_DIRECTORY = join(import.meta.dirname, '..')
const IOS_ICON_DIRECTORY = 'ios/Takesheet/Images.xcassets/AppIcon.appiconset'
const IOS_LOGO_DIRECTORY = 'ios/Shared/Shared.xcassets/logo.imageset'
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const COVER_DIRECTORY = 'assets/covers'

const IOS_ICON_SIDE_PX = 1024
const PLAY_STORE_ICON_SIDE_PX = 512
const COVER_SIDE_PX = 256
const LOGO_SIDE_DP = 96
const IOS_SCALES = [2, 3]
const SCALE_BY_ANDROID_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

const GLYPH_STYLESHEET = '#background { fill: none }'
const WHITE_GLYPH_STYLESHEET = `${GLYPH_STYLESHEET} #pin, .bar { fill: white }`

const IOS_ICONS = [
  // The App Store refuses a main icon with an alpha channel.
  { name: 'icon', isOpaque: true },
  { name: 'icon-dark', stylesheet: `${GLYPH_STYLESHEET} .bar { fill: ${VERMILION} }` },
  { name: 'icon-tinted', stylesheet: WHITE_GLYPH_STYLESHEET, isOpaque: true }
]

// An adaptive icon's layers are 108 dp, and a launcher's mask keeps at least a 66 dp circle.
const ADAPTIVE_LAYER = { type: 'mipmap', sideDp: 64, paddingDp: 22 }
const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', sideDp: 40, paddingDp: 4 },
  { ...ADAPTIVE_LAYER, name: 'ic_launcher_foreground', stylesheet: GLYPH_STYLESHEET },
  { ...ADAPTIVE_LAYER, name: 'ic_launcher_monochrome', stylesheet: WHITE_GLYPH_STYLESHEET },
  { type: 'drawable', name: 'ic_notification', sideDp: 24, stylesheet: WHITE_GLYPH_STYLESHEET },
  { type: 'drawable', name: 'logo', sideDp: LOGO_SIDE_DP }
]

async function writeImage (image, relativePath) {
  const outputPath = join(PROJECT_DIRECTORY, relativePath)
  await mkdir(dirname(outputPath), { recursive: true })
  await image.toFile(outputPath)
}

function renderIcon ({ sidePx, paddingPx = 0, stylesheet, isOpaque = false }) {
  return sharp(join(PROJECT_DIRECTORY, 'assets/icon.svg'), { svg: { stylesheet } })
    .resize(sidePx)
    .extend({
      top: paddingPx,
      right: paddingPx,
      bottom: paddingPx,
      left: paddingPx,
      background: isOpaque ? 'black' : 'transparent'
    })
    .flatten(isOpaque)
}

function buildPathElement (shape) {
  const { d, fill, stroke, strokeWidth, opacity } = getPathAttributes(shape)
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
    opacity="${opacity}"/>`
}

function renderCover ({ gradient: [startColour, endColour], shapes }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ART_SIZE}" height="${ART_SIZE}">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${startColour}"/><stop offset="1" stop-color="${endColour}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)"/>
    ${shapes.map(buildPathElement).join('')}
  </svg>`
  return sharp(Buffer.from(svg))
    .resize(COVER_SIDE_PX)
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
}

async function writeIosIcons () {
  for (const { name, stylesheet, isOpaque } of IOS_ICONS) {
    const icon = renderIcon({ sidePx: IOS_ICON_SIDE_PX, stylesheet, isOpaque })
    await writeImage(icon, `${IOS_ICON_DIRECTORY}/${name}.png`)
  }
  for (const scale of IOS_SCALES) {
    const logo = renderIcon({ sidePx: LOGO_SIDE_DP * scale })
    await writeImage(logo, `${IOS_LOGO_DIRECTORY}/logo@${scale}x.png`)
  }
}

async function writeAndroidIcons () {
  for (const [density, scale] of Object.entries(SCALE_BY_ANDROID_DENSITY)) {
    for (const { type, name, sideDp, paddingDp = 0, stylesheet } of ANDROID_ICONS) {
      const icon = renderIcon({ sidePx: sideDp * scale, paddingPx: paddingDp * scale, stylesheet })
      await writeImage(icon, `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`)
    }
  }
  await writeImage(renderIcon({ sidePx: PLAY_STORE_ICON_SIDE_PX }), 'android/play-store-icon.png')
}

async function writeCovers () {
  await rm(join(PROJECT_DIRECTORY, COVER_DIRECTORY), { recursive: true, force: true })
  for (const coverArt of COVER_ARTS) {
    await writeImage(renderCover(coverArt), `${COVER_DIRECTORY}/${coverArt.name}.jpg`)
  }
}

await writeIosIcons()
await writeAndroidIcons()
await writeCovers()
