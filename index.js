import { registerRootComponent } from 'expo'
import { App } from './App'
import { createDeviceAdapters } from './app/adapters/createDeviceAdapters'
import { apiBaseUrl } from './app/config/environment'
import { createServices } from './app/createServices'

const services = createServices({ adapters: createDeviceAdapters(), apiBaseUrl })

registerRootComponent(() => <App services={services} />)
