module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the https:// address of the Braise server, got "${apiUrl ?? ''}"`)
  }
  return config
}
