/** Inlined at build time. app.config.js refuses to build without an HTTPS address. */
export const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL
