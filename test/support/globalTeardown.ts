export default async function tearDownServer() {
  if (globalThis.devServer === undefined) return;

  await globalThis.devServer.stop();
  // In watch mode, the next run starts a new server.
  globalThis.devServer = undefined;
  delete process.env.TEST_API_URL;
}
