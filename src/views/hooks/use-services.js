import { createContext, createElement, useContext } from 'react'

const ServicesContext = createContext(null)

export function ServicesProvider ({ services, children }) {
  return createElement(ServicesContext, { value: services }, children)
}

/** Returns the platform services that the entry point passed to `<App>`. */
export function useServices () {
  return useContext(ServicesContext)
}
