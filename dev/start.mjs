// Starts the API and Expo together, and stops both when either ends. Arguments are passed to the API.
import { readFile } from 'node:fs/promises'
import { concurrently } from 'concurrently'

const ports = JSON.parse(await readFile(new URL('ports.json', import.meta.url), 'utf8'))
// Offline, Expo CLI reports no account, and Expo Go on an iPhone requires one. EXPO_OFFLINE=0 serves that case.
const expoEnvironment = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1' }

const { result } = concurrently(
  [
    // On every interface, so that a phone on the same network reaches it.
    `poetry -P server run python -m dev.server --host 0.0.0.0 --port ${ports.api} {@}`,
    { command: `expo start dev --port ${ports.preview}`, env: expoEnvironment },
  ],
  // raw leaves the terminal to Expo, which prints its QR code only there.
  { raw: true, killOthersOn: ['success', 'failure'], additionalArguments: process.argv.slice(2) },
)

// The command that failed has already printed its reason.
await result.catch(() => process.exit(1))
