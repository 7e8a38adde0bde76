import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import { App } from '../App'
import { createServices } from '../app/createServices'

// Each side is required only where it runs, because some device modules fail to load in a browser.
const { createServiceOptions } = Platform.OS === 'web' ? require('./browser') : require('./phone')
const services = createServices(createServiceOptions())

registerRootComponent(() => <App services={services} />)
