// Starts the API and Expo together, and stops both when either ends. Arguments are passed to the API.
import { readFile } from 'node:fs/promises'
import { concurrently } from 'concurrently'

const ports = JSON.parse(await readFile(new URL('ports.json', import.meta.url), 'utf8'))

const { result } = concurrently(
  [
    // On every interface, so that a phone on the same network reaches it.
    `poetry -P server run python -m dev.server --host 0.0.0.0 --port ${ports.api} {@}`,
    { command: `expo start dev --offline --port ${ports.preview}`, env: { EXPO_NO_TELEMETRY: '1' } },
  ],
  // raw leaves the terminal to Expo, which prints its QR code only there.
  { raw: true, killOthersOn: ['success', 'failure'], additionalArguments: process.argv.slice(2) },
)

// The command that failed has already printed its reason.
await result.catch(() => process.exit(1))
