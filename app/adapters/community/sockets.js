export const sockets = { openSocket: url => new WebSocket(url) }
