import { startBackend } from "./startBackend";

declare global {
  var stopBackend: () => Promise<void>;
}

export default async function setUpBackend() {
  globalThis.stopBackend = await startBackend();
}
