import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { errors, jwtVerify } from 'jose'
import jsrsasign from 'jsrsasign'

const credentialDirectory = mkdtempSync(join(tmpdir(), 'takesheet-credentials-'))
process.once('exit', () => rmSync(credentialDirectory, { recursive: true }))

/** Returns the path of a temporary file that is removed when the process exits. */
export function writeCredentialFile (contents) {
  const path = join(credentialDirectory, randomUUID())
  writeFileSync(path, contents)
  return path
}

function generateKeys (type, options) {
  const keys = generateKeyPairSync(type, options)
  return { ...keys, privateKeyPem: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }) }
}

export function generateEcKeys () {
  return generateKeys('ec', { namedCurve: 'P-256' })
}

export function generateRsaKeys () {
  return generateKeys('rsa', { modulusLength: 2048 })
}

/** Without `issuer`, the certificate is self-signed. `extensions` are in jsrsasign's format. */
export function generateCertificate ({ commonName, extensions, issuer }) {
  const subject = { commonName, ...generateEcKeys() }
  const signer = issuer ?? subject
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.commonName}` },
    subject: { str: `/CN=${commonName}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKeyPem
  })
  return { ...subject, certificatePem: certificate.getPEM() }
}

export async function isValidJwt (jwt, publicKey, expectedClaims) {
  try {
    await jwtVerify(jwt, publicKey, expectedClaims)
    return true
  } catch (error) {
    if (error instanceof errors.JOSEError) return false
    throw error
  }
}

export function getBearerToken (request) {
  return request.headers.authorization?.replace(/^bearer /i, '')
}
