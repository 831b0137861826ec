export default function stopServer() {
  return globalThis.testServer.close();
}
