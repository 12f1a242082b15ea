import { join } from 'node:path'

import { Eta } from 'eta'

import { getAvatarColour, getCoverArt } from '@takesheet/common/cover-art.js'
import { describeInvite } from '@takesheet/common/invite-text.js'
import { LOGO_SHAPES } from '@takesheet/common/logo-art.js'
import { getInitial } from '@takesheet/common/names.js'
import { VERMILION } from '@takesheet/common/palette.js'
import { ART_SIZE, getPathAttributes } from '@takesheet/common/shapes.js'
import { formatDuration } from '@takesheet/common/time.js'

const TEMPLATE_HELPERS = {
  artSize: ART_SIZE,
  logoArt: { gradient: [VERMILION, VERMILION], motif: 'logo', shapes: LOGO_SHAPES },
  describeInvite,
  formatDuration,
  getAvatarColour,
  getCoverArt,
  getInitial,
  getPathAttributes
}

const templates = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true })

/** In a template, `<%= %>` escapes its value. `<%~ %>` does not; it is only for includes. */
export function renderTemplate (name, values) {
  return templates.render(name, { ...TEMPLATE_HELPERS, ...values })
}
