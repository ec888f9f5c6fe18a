export default async function tearDownBackend() {
  await globalThis.stopBackend();
}
