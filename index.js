import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { createNativeServices } from '#services/index.js'
import { App } from '#views/app.jsx'

import appManifest from './app.json'

const services = createNativeServices()

AppRegistry.registerComponent(appManifest.name, () => () => createElement(App, { services }))
