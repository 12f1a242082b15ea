import { posix } from 'node:path'

import { parse } from '@bacons/xcode/json'

import { readText } from './project-files.js'

export const PROJECT_FILE_PATH = 'ios/Takesheet.xcodeproj/project.pbxproj'
export const APP_TARGET_NAME = 'Takesheet'
export const EXTENSION_TARGET_NAMES = ['TakesheetShare', 'TakesheetWidget']
export const TARGET_NAMES = [APP_TARGET_NAME, ...EXTENSION_TARGET_NAMES]

const { objects, rootObject: PROJECT_ID } = parse(readText(PROJECT_FILE_PATH))
export const OBJECT_BY_ID = objects

function listPathEntries (id, parentPath) {
  const { path = '', children = [] } = OBJECT_BY_ID[id]
  const ownPath = posix.join(parentPath, path)
  return [[id, ownPath], ...children.flatMap(childId => listPathEntries(childId, ownPath))]
}

const PATH_BY_ID = Object.fromEntries(listPathEntries(OBJECT_BY_ID[PROJECT_ID].mainGroup, 'ios'))

export function getObjects (ids) {
  return ids.map(id => OBJECT_BY_ID[id])
}

export function getTarget (targetName) {
  return getObjects(OBJECT_BY_ID[PROJECT_ID].targets).find(target => target.name === targetName)
}

export function listBuildSettings (targetName) {
  const { buildConfigurations } = OBJECT_BY_ID[getTarget(targetName).buildConfigurationList]
  return getObjects(buildConfigurations).map(configuration => configuration.buildSettings)
}

/** `phaseType` is 'Sources', 'Resources' or 'CopyFiles'. A localized file has several paths. */
export function listPhasePaths (targetName, phaseType) {
  const phases = getObjects(getTarget(targetName).buildPhases)
  const { files } = phases.find(phase => phase.isa === `PBX${phaseType}BuildPhase`)
  return getObjects(files)
    .flatMap(({ fileRef }) => OBJECT_BY_ID[fileRef].children ?? [fileRef])
    .map(id => PATH_BY_ID[id])
}

export function readTargetSource (targetName) {
  return listPhasePaths(targetName, 'Sources').map(readText).join('\n')
}
