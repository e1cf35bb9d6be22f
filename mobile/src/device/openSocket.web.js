// Browsers drop handshake headers, and a token in the URL would end up in logs.
export const openSocket = (url, token) => new WebSocket(url, ['bearer', token]);
