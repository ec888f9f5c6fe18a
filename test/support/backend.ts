import { randomBytes } from "node:crypto";

import { type ApiClient, createApiClient, unwrapResponse } from "../../src/protocol/api/apiClient";
import type { ChannelKind, Credentials, Device, Schemas } from "../../src/protocol/api/types";
import { getServerUrl } from "./serverUrls";
import { addModule, type ModuleOptions, readOneTimeCode } from "./simulator";
import { waitUntil } from "./waitUntil";

export interface TestUser {
  readonly credentials: Credentials;
  /** Calls the server as this user. */
  readonly api: ApiClient;
}

export interface TestAccount extends TestUser {
  readonly email: string;
  readonly password: string;
}

export function createTestApiClient(token?: string) {
  return createApiClient({ apiUrl: getServerUrl("API_URL"), getToken: () => token });
}

export function createEmailAddress() {
  return `user-${randomBytes(4).toString("hex")}@example.com`;
}

export async function createAccount({ displayName = "Site manager", isVerified = true } = {}): Promise<TestAccount> {
  const [email, password] = [createEmailAddress(), "test-password"];
  const credentials = await unwrapResponse(
    createTestApiClient().POST("/api/v1/auth/sign-up", { body: { email, password, displayName } }),
  );
  const api = createTestApiClient(credentials.token);
  const user = isVerified ? await confirmEmail(api, email) : credentials.user;
  return { email, password, api, credentials: { ...credentials, user } };
}

async function confirmEmail(api: ApiClient, email: string) {
  await api.POST("/api/v1/auth/request-code", { body: { email } });
  const code = await readOneTimeCode(email);
  return unwrapResponse(api.POST("/api/v1/me/email-confirmation", { body: { code } }));
}

export async function createGuest(): Promise<TestUser> {
  const credentials = await unwrapResponse(createTestApiClient().POST("/api/v1/auth/guest"));
  return { credentials, api: createTestApiClient(credentials.token) };
}

/** Claims a new simulator module. Unless that is offline or silent, this waits for its first report. */
export async function createDevice(
  owner: TestUser,
  { name = "Cold room 2", ...options }: ModuleOptions & { name?: string } = {},
) {
  const label = await addModule(options);
  const device = await unwrapResponse(owner.api.POST("/api/v1/devices", { body: { ...label, name } }));
  if (options.online === false || options.reportingEnabled === false) return device;
  return waitForDevice(owner, device.id, ({ online }) => online);
}

export function fetchDevice({ api }: TestUser, deviceId: string) {
  return unwrapResponse(api.GET("/api/v1/devices/{id}", { params: { path: { id: deviceId } } }));
}

export function waitForDevice(user: TestUser, deviceId: string, predicate: (device: Device) => boolean) {
  return waitUntil(async () => {
    const device = await fetchDevice(user, deviceId);
    return predicate(device) ? device : null;
  });
}

export async function fetchTestDevice(user: TestUser) {
  const { items } = await unwrapResponse(user.api.GET("/api/v1/devices"));
  const testDevice = items.find(({ isShared }) => isShared);
  if (!testDevice) throw new Error("The server has no device with isShared set");
  return fetchDevice(user, testDevice.id);
}

export function getChannel(device: Device, kind: ChannelKind, index = 0) {
  const channel = device.channels.find((candidate) => candidate.kind === kind && candidate.index === index);
  if (!channel) throw new Error(`Device ${device.id} has no ${kind} channel with index ${index}`);
  return channel;
}

export function createInvitation(owner: TestUser, deviceId: string, email: string) {
  return unwrapResponse(
    owner.api.POST("/api/v1/devices/{id}/invitations", { params: { path: { id: deviceId } }, body: { email } }),
  );
}

/** Creates an account that accepts an invitation to the device. */
export async function addOperator(owner: TestUser, deviceId: string, displayName = "Night shift") {
  const operator = await createAccount({ displayName });
  const invitation = await createInvitation(owner, deviceId, operator.email);
  await operator.api.POST("/api/v1/invitations/{id}/accept", { params: { path: { id: invitation.id } } });
  return operator;
}

export function createAlarmRule(owner: TestUser, deviceId: string, body: Schemas["CreateAlarmRuleRequest"]) {
  return unwrapResponse(
    owner.api.POST("/api/v1/devices/{id}/alarm-rules", { params: { path: { id: deviceId } }, body }),
  );
}
