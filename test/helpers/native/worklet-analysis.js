// Finds the worklet faults that crash only on a phone. Chromium and Jest run worklets on the
// JavaScript thread, where every function can be called.
import babel from '@babel/core'

const { parseSync, transformSync, traverse } = babel

// The transforms of babel.config.cjs, with imports kept so that captured names stay readable.
const BABEL_OPTIONS = {
  configFile: false,
  envName: 'production',
  presets: [['module:@react-native/babel-preset', { disableImportExportTransform: true }]],
  plugins: ['react-native-worklets/plugin']
}
const UI_RUNTIME_GLOBALS = ['Date', 'Infinity', 'Math', 'Number', 'String', 'undefined']
const WORKLET_LIBRARY_PATTERN = /^react-native-(gesture-handler|reanimated|worklets)$/
const GESTURE_HOOK_PATTERN = /^use(LongPress|Pan|Pinch|Tap)Gesture$/
const CALLBACK_NAME_PATTERN = /^on[A-Z]/
const SHARED_VALUE_METHODS = ['get', 'set']

/** The plugin replaces a worklet with a call of a factory, which receives the captured values. */
function isWorkletFactoryCall (path) {
  return path.isCallExpression() && Boolean(path.node.callee.id?.name.endsWith('Factory'))
}

function isWorklet (path) {
  const isMemoized = path.isCallExpression() && path.node.callee.name === 'useCallback'
  return isWorkletFactoryCall(isMemoized ? path.get('arguments.0') : path)
}

function findPaths (rootPath, nodeType) {
  const paths = []
  rootPath.traverse({ [nodeType] (path) { paths.push(path) } })
  return paths
}

function compileProgram (filename, source) {
  const { code } = transformSync(source, { ...BABEL_OPTIONS, filename })
  let programPath
  traverse(parseSync(code, { configFile: false }), { Program (path) { programPath = path } })
  return programPath
}

/** Returns the names of the variables that hold a worklet, and of the hooks that return one. */
function listWorkletNames (programPath) {
  const variables = findPaths(programPath, 'VariableDeclarator')
    .filter(path => isWorklet(path.get('init')))
  const hooks = findPaths(programPath, 'ReturnStatement')
    .filter(path => isWorklet(path.get('argument')))
    .map(path => path.getFunctionParent())
  return [...variables, ...hooks].map(path => path.node.id.name)
}

function isLibraryImport ({ path }) {
  return path.isImportSpecifier() && WORKLET_LIBRARY_PATTERN.test(path.parent.source.value)
}

/** A function that another module or hook supplies is identified by its name. */
function isCallableOnUi ({ path, identifier }, workletNames) {
  if (path.isFunctionDeclaration()) return false
  if (!path.isVariableDeclarator()) return workletNames.includes(identifier.name)

  const valuePath = path.get('init')
  if (valuePath.isFunction()) return false
  if (isWorklet(valuePath)) return true
  return workletNames.includes(valuePath.node?.callee?.name ?? identifier.name)
}

/** Returns the outer binding of an identifier in a worklet, or null for a local or a global. */
function getCapturedBinding ({ node, scope }, workletPath) {
  const isCaptured = scope.getBinding(node.name)?.scope.block === workletPath.node.callee
  return isCaptured ? workletPath.scope.getBinding(node.name) : null
}

function findCallFaults (workletPath, workletNames) {
  function isPlainFunction (calleePath) {
    const isMethod = calleePath.isMemberExpression()
    const identifierPath = isMethod ? calleePath.get('object') : calleePath
    const binding = getCapturedBinding(identifierPath, workletPath)
    if (!binding || isLibraryImport(binding)) return false
    if (isMethod) return !SHARED_VALUE_METHODS.includes(calleePath.node.property.name)
    return !isCallableOnUi(binding, workletNames)
  }

  return findPaths(workletPath, 'CallExpression')
    .map(path => path.get('callee'))
    .filter(isPlainFunction)
    .map(calleePath => `${calleePath} is not a worklet`)
}

function findGlobalFaults (workletPath) {
  return findPaths(workletPath, 'ReferencedIdentifier')
    .filter(({ node, scope }) => !scope.getBinding(node.name))
    .filter(({ node }) => !UI_RUNTIME_GLOBALS.includes(node.name))
    .map(({ node }) => `${node.name} is not in UI_RUNTIME_GLOBALS`)
}

/** A worklet copies its captured values when it is created, and is not hoisted itself. */
function findInitializationFaults (workletPath) {
  function isInitializedLater ({ path }) {
    const isInSameFunction = path.getFunctionParent() === workletPath.getFunctionParent()
    return path.isVariableDeclarator() && isInSameFunction && path.node.end >= workletPath.node.end
  }

  return workletPath.get('arguments.0.elements')
    .map(({ node }) => workletPath.scope.getBinding(node.name))
    .filter(binding => binding && isInitializedLater(binding))
    .map(({ identifier }) => `${identifier.name} is captured before its initialization`)
}

function findGestureFaults (hookCallPath) {
  return hookCallPath.get('arguments.0.properties')
    .filter(path => CALLBACK_NAME_PATTERN.test(path.node.key.name))
    .filter(path => !isWorklet(path.get('value').resolve()))
    .map(path => `the gesture callback ${path.node.key.name} is not a worklet`)
}

/** `sourcesByPath` maps a file's path to its text. Returns `{ workletCount, faults }`. */
export function analyseWorklets (sourcesByPath) {
  const programs = Object.entries(sourcesByPath)
    .map(([filePath, source]) => ({ filePath, programPath: compileProgram(filePath, source) }))
  const workletNames = programs.flatMap(({ programPath }) => listWorkletNames(programPath))
  const result = { workletCount: 0, faults: [] }

  for (const { filePath, programPath } of programs) {
    const calls = findPaths(programPath, 'CallExpression')
    const worklets = calls.filter(isWorkletFactoryCall)
    const gestureCalls = calls.filter(({ node }) => GESTURE_HOOK_PATTERN.test(node.callee.name))
    const faults = [
      ...worklets.flatMap(path => findCallFaults(path, workletNames)),
      ...worklets.flatMap(findGlobalFaults),
      ...worklets.flatMap(findInitializationFaults),
      ...gestureCalls.flatMap(findGestureFaults)
    ]
    result.workletCount += worklets.length
    result.faults.push(...faults.map(fault => `${filePath}: ${fault}`))
  }
  return result
}
