// Immutable operations on tables, which are objects that map an id to its entity.
import isDeepEqual from 'fast-deep-equal'

export function indexById (entities) {
  return Object.fromEntries(entities.map(entity => [entity.id, entity]))
}

export function addEntity (table, entity) {
  return table[entity.id] ? table : { ...table, [entity.id]: entity }
}

export function updateEntity (table, id, changes) {
  return table[id] ? { ...table, [id]: { ...table[id], ...changes } } : table
}

export function filterEntities (table, isKept) {
  return indexById(Object.values(table).filter(isKept))
}

export function removeEntity (table, id) {
  return filterEntities(table, entity => entity.id !== id)
}

/** Returns `previousValue` if it equals `nextValue`, so that memoized rows do not render again. */
export function reuseIfEqual (previousValue, nextValue) {
  return isDeepEqual(previousValue, nextValue) ? previousValue : nextValue
}

export function replaceEntities (previousTable, entities) {
  const reusedEntities = entities.map(entity => reuseIfEqual(previousTable?.[entity.id], entity))
  return reuseIfEqual(previousTable, indexById(reusedEntities))
}
