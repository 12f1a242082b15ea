// Columns are snake_case in PostgreSQL and camelCase in JavaScript.

export function convertToSnakeCase (name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
}

export function convertToCamelCase (name) {
  return name.replace(/_([a-z\d])/g, (_, character) => character.toUpperCase())
}

function isRow (value) {
  return value?.constructor === Object
}

function convertRows (rows) {
  if (!isRow(rows[0])) return rows
  const namePairs = Object.keys(rows[0]).map(name => [name, convertToCamelCase(name)])
  return rows.map(row => {
    const convertedRow = {}
    for (const [columnName, propertyName] of namePairs) convertedRow[propertyName] = row[columnName]
    return convertedRow
  })
}

/** Converts the column names in any knex result: rows, one row, or the result of `raw`. */
export function convertResult (result) {
  if (Array.isArray(result)) return convertRows(result)
  if (isRow(result)) return convertRows([result])[0]
  if (result?.rows) return { rowCount: result.rowCount, rows: convertRows(result.rows) }
  return result
}
