// The files by which iOS and Android verify that this server's links may open the app.
import { WEB_LINK_TYPES } from '@takesheet/common/links.js'

import { ApiError } from '../http/api-error.js'

function createUnconfiguredError (variableName) {
  return new ApiError('service_unavailable', `${variableName} is not set`)
}

export function buildAppleAppSiteAssociation ({ appleTeamId, iosBundleId }) {
  if (!appleTeamId) throw createUnconfiguredError('APPLE_TEAM_ID')
  const components = WEB_LINK_TYPES.map(type => ({ '/': `/${type}/*` }))
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${iosBundleId}`], components }] } }
}

export function buildAssetLinks ({ androidPackageName, androidCertificateFingerprints }) {
  if (!androidCertificateFingerprints) {
    throw createUnconfiguredError('ANDROID_CERTIFICATE_FINGERPRINTS')
  }
  return [{
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: androidPackageName,
      sha256_cert_fingerprints: androidCertificateFingerprints.toUpperCase().split(/, */)
    }
  }]
}
