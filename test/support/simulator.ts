import { randomBytes } from "node:crypto";

import { getServerUrl } from "./serverUrls";
import { waitUntil } from "./waitUntil";

interface ModuleSettings {
  readonly online?: boolean;
  readonly reportingEnabled?: boolean;
  readonly dropAcks?: boolean;
  readonly failCommands?: boolean;
  readonly applianceOn?: boolean;
  /** Pins report fields, such as `{ temp: 9 }`, and replaces earlier overrides. */
  readonly reportOverrides?: Readonly<Record<string, unknown>>;
}

export interface ModuleOptions extends ModuleSettings {
  readonly profile?: "testBench" | "coldRoom" | "greenhouse" | "pumpHouse";
}

/** The codes of the simulated appliance's remote. */
export const IR_PAYLOADS = { on: "AP8C/Q==", off: "AP+YZw==", toggle: "AP+iXQ==" };

async function callSimulator(method: string, path: string, body?: object) {
  const response = await fetch(`${getServerUrl("SIMULATOR_URL")}/control${path}`, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} /control${path} returned ${response.status}: ${text}`);
  return text;
}

async function listItems<Item>(path: string): Promise<Item[]> {
  return JSON.parse(await callSimulator("GET", path)).items;
}

/** Adds an unclaimed module with a random serial. */
export async function addModule(options: ModuleOptions = {}) {
  const label = { serial: randomBytes(6).toString("hex").toUpperCase(), pairingCode: "048213" };
  await callSimulator("POST", "/devices", { ...label, ...options });
  return label;
}

export async function updateModule(serial: string, settings: ModuleSettings) {
  await callSimulator("PATCH", `/devices/${serial}`, settings);
}

/** Presses a button of the remote. The module must have a learn window open. */
export async function sendIrSignal(serial: string, button: keyof typeof IR_PAYLOADS = "toggle") {
  await callSimulator("POST", `/devices/${serial}/ir-signal`, { button });
}

export function listModuleCommands(serial: string) {
  return listItems<Record<string, unknown>>(`/devices/${serial}/commands`);
}

export function listPushes(token: string) {
  return listItems<{ title: string; body: string; data: Record<string, unknown> }>(`/pushes?token=${token}`);
}

function listEmails(address: string) {
  return listItems<{ subject: string; body: string }>(`/emails?to=${encodeURIComponent(address)}`);
}

/** Returns the newest one-time code that was sent to `address`. */
export function readOneTimeCode(address: string) {
  return waitUntil(async () => (await listEmails(address)).flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? []).at(-1));
}
