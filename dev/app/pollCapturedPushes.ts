import type { FakeNotification, FakePushGateway } from "./FakePushGateway";

const POLL_INTERVAL_MS = 500;

interface CapturedPush extends FakeNotification {
  readonly id: number;
}

/**
 * Delivers the pushes that the simulator captures for the gateway's registered token.
 * Returns the function that stops polling.
 */
export function pollCapturedPushes(simulatorUrl: string, gateway: FakePushGateway): () => void {
  const lastPushIds = new Map<string, number>();
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function deliverNewPushes(token: string): Promise<void> {
    const response = await fetch(`${simulatorUrl}/control/pushes?token=${token}&after=${lastPushIds.get(token) ?? 0}`);
    const { items } = (await response.json()) as { items: CapturedPush[] };
    const lastPushId = lastPushIds.get(token);
    lastPushIds.set(token, items.at(-1)?.id ?? lastPushId ?? 0);
    // The first response holds the pushes of earlier launches.
    if (lastPushId === undefined) return;
    for (const push of items) await gateway.deliverNotification(push);
  }

  async function poll(): Promise<void> {
    const token = gateway.registeredToken.get();
    if (token === null) return;
    // An unreachable simulator is a phone with no signal: its pushes arrive later.
    await deliverNewPushes(token).catch(() => undefined);
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(poll, POLL_INTERVAL_MS);
  }

  const unsubscribe = gateway.registeredToken.subscribe(poll);
  void poll();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
