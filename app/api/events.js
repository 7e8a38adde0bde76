const TOKEN_REFUSED_CLOSE_CODE = 4401

/**
 * Opens the server's WebSocket. The token is the first message, because a URL would be logged.
 *
 * @param {object} options
 * @param {(event: { type: 'ready' | 'statusChanged' }) => void} options.onEvent
 * @param {(result: { isTokenRefused: boolean }) => void} options.onClose
 * @returns {() => void} Closes the socket; neither callback is called afterward.
 */
export function openEventStream(apiClient, { sockets, token, onEvent, onClose }) {
  const socket = sockets.openSocket(apiClient.getUri({ url: '/events' }).replace(/^http/, 'ws'))
  socket.onopen = () => socket.send(JSON.stringify({ token }))
  socket.onmessage = message => onEvent(JSON.parse(message.data))
  socket.onclose = ({ code }) => onClose({ isTokenRefused: code === TOKEN_REFUSED_CLOSE_CODE })

  return () => {
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null })
    socket.close()
  }
}
