// Bundles the app for iOS and Android as a store build does, and checks what the bundles contain.
import { execSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'build/release'
const MAX_BYTECODE_MB = 8
const MAX_ASSETS_MB = 15

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'))
}

function checkSize(label, fileNames, limitMb) {
  const sizes = [...new Set(fileNames)].map(fileName => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size)
  const totalMb = sizes.reduce((total, size) => total + size, 0) / 1e6
  console.log(`${label}: ${totalMb.toFixed(1)} MB`)
  if (totalMb >= limitMb) {
    throw new Error(`${label}: expected under ${limitMb} MB`)
  }
}

function checkSources(platform, bundleFileName) {
  const { sources } = readJson(`${bundleFileName}.map`)
  if (!sources.includes('/App.js')) {
    throw new Error(`${platform} source map: expected paths from the repository root, such as /App.js`)
  }
  const devSources = sources.filter(source => source.startsWith('/dev/'))
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains ${devSources.join(', ')}`)
  }
}

execSync(`expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://braise.example', ...process.env },
})

for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const assetFileNames = assets.map(asset => asset.path)
  checkSources(platform, bundle)
  checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MB)
  checkSize(`${platform} assets`, assetFileNames, MAX_ASSETS_MB)
}
