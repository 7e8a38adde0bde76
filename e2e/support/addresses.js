import devPorts from '../../dev/ports.json'

const TEST_PORTS = { api: 8092, preview: 8091 }
// With USE_DEV_SERVERS=1, tests run against a running `npm run dev` instead of an export and a server of their own.
const ports = process.env.USE_DEV_SERVERS ? devPorts : TEST_PORTS

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost')
databaseUrl.pathname = '/braise_e2e'

export const API_PORT = ports.api
export const API_URL = `http://127.0.0.1:${ports.api}`
export const PREVIEW_PORT = ports.preview
export const PREVIEW_URL = `http://127.0.0.1:${ports.preview}/?apiPort=${ports.api}`
export const DATABASE_URL = databaseUrl.href
