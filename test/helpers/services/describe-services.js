/**
 * Returns each service's members as sorted "name: type" strings. It uses nothing outside itself,
 * so that a browser test can run it in the page.
 */
export function describeServices (services) {
  return Object.fromEntries(Object.entries(services).map(([serviceName, service]) => {
    if (typeof service !== 'object') return [serviceName, typeof service]
    const members = Object.entries(service).map(([name, value]) => `${name}: ${typeof value}`)
    return [serviceName, members.sort()]
  }))
}
