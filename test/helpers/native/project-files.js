// Reads the native projects' files. Every path is relative to the project's root.
import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { XMLParser } from 'fast-xml-parser'
import { parse as parsePlist } from 'plist'

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..')
const STRINGS_LINE_PATTERN = /^"([^"]+)" = "([^"]+)";$/

// Git's list leaves out Pods and build products.
const PROJECT_PATHS = execFileSync(
  'git',
  ['ls-files', '--cached', '--others', '--exclude-standard'],
  { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }
).split('\n')

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute
})

export function resolveProjectPath (path) {
  return join(PROJECT_DIRECTORY, path)
}

export function hasPath (path) {
  return existsSync(resolveProjectPath(path))
}

/** Throws when nothing matches, so that a test over the result cannot pass vacuously. */
export function listPaths (pattern) {
  const paths = PROJECT_PATHS.filter(path => pattern.test(path) && hasPath(path))
  if (paths.length === 0) throw new Error(`No path matches pattern ${pattern}`)
  return paths
}

export function readText (path) {
  return readFileSync(resolveProjectPath(path), 'utf8')
}

export function readAllText (pathPattern) {
  return listPaths(pathPattern).map(readText).join('\n')
}

export function readPlist (path) {
  return parsePlist(readText(path))
}

/** Elements are arrays, and attributes are strings without their `android:` prefix. */
export function readXml (path) {
  return xmlParser.parse(readText(path))
}

/** Parses an Apple .strings file that has one entry on each line. */
export function readStrings (path) {
  return Object.fromEntries(readText(path).trim().split('\n').map(line => {
    const match = line.match(STRINGS_LINE_PATTERN)
    if (!match) throw new Error(`${path} has the malformed line ${line}`)
    return match.slice(1)
  }))
}

/** Returns the sorted, distinct first groups of `pattern`, and throws when there is none. */
export function findCaptures (text, pattern) {
  const captures = [...text.matchAll(pattern)].map(match => match[1])
  if (captures.length === 0) throw new Error(`Nothing matches pattern ${pattern}`)
  return [...new Set(captures)].sort()
}

export function findMissingValues (expectedValues, actualValues) {
  return expectedValues.filter(value => !actualValues.includes(value))
}
