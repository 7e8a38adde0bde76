function createFakeTokenStore() {
  const tokenStore = {
    readToken: jest.fn(async () => tokenStore.token),
    async writeToken(token) {
      tokenStore.token = token
    },
    async removeToken() {
      tokenStore.token = null
    },

    token: null,
  }
  return tokenStore
}

function createFakeSockets() {
  const openedSockets = []

  return {
    openSocket(url) {
      openedSockets.push({ url, send: jest.fn(), close: jest.fn() })
      return openedSockets.at(-1)
    },

    openedSockets,
    emitEvent: event => openedSockets.at(-1).onmessage({ data: JSON.stringify(event) }),
    emitClose: code => openedSockets.at(-1).onclose({ code }),
  }
}

export function createFakeCommunityAdapters() {
  return {
    imageCache: { clear: jest.fn(async () => {}) },
    photoEncoder: { encodeJpeg: jest.fn(async () => 'file:///cache/encoded.jpg') },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ uri: 'file:///cache/picked.heic' })),
      recoverPhoto: jest.fn(async () => ({})),
      openSettings: jest.fn(),
    },
    sockets: createFakeSockets(),
    temporaryFiles: { removeFile: jest.fn() },
    tokenStore: createFakeTokenStore(),
    uploads: { createJpegPart: async uri => uri },
  }
}
