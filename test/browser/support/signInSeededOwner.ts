import { unwrapResponse } from "../../../src/protocol/api/apiClient";
import { createTestApiClient } from "../../support/backend";

/** The seeded owner has a month of data. Scenes share it, so they must only read it. */
export async function signInSeededOwner() {
  const body = { email: "owner@example.com", password: "farpanel-dev" };
  return { credentials: await unwrapResponse(createTestApiClient().POST("/api/v1/auth/sign-in", { body })) };
}
