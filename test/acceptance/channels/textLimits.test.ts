import { createFormValues, validateChannelForm } from "../../../src/app/channels/channelFormValues";
import type { ApiError } from "../../../src/protocol/api/ApiError";
import { createAccount, createDevice, getChannel } from "../../support/backend";
import { updateChannel } from "../../support/channelSetup";

const FIELD_LIMITS = [
  ["name", 20],
  ["onText", 12],
  ["offText", 12],
] as const;

it.each([
  ["composed Korean", "냉장고", 3],
  ["decomposed Korean", "냉장고".normalize("NFD"), 3],
  ["a composed accent", "Caf\u00e9", 4],
  ["a combining accent", "Cafe\u0301", 4],
  ["an emoji", "🧊", 1],
  ["an emoji with a variation selector", "❄\ufe0f", 2],
  ["joined emoji", "🧑\u200d🔧", 3],
  ["leading spaces", " \u00a0\u3000Fan", 3],
])(
  "reaches each limit at the same length in the app and on the server with %s",
  async (_description, prefix, length) => {
    const account = await createAccount();
    const relay = getChannel(await createDevice(account, { online: false }), "relay");

    async function getValidationResults(name: (typeof FIELD_LIMITS)[number][0], textLength: number) {
      const change = { [name]: prefix + "x".repeat(textLength - length) };
      const serverError = await updateChannel(account, relay.id, change).catch((error: ApiError) => error);
      return {
        app: validateChannelForm({ ...createFormValues(relay), ...change })[name] ?? "accepted",
        server: serverError ? serverError.fieldErrors[name]?.code : "accepted",
      };
    }

    for (const [name, limit] of FIELD_LIMITS) {
      expect(await getValidationResults(name, limit)).toEqual({ app: "accepted", server: "accepted" });
      expect(await getValidationResults(name, limit + 1)).toEqual({
        app: `Use at most ${limit} characters.`,
        server: "tooLong",
      });
    }
  },
);
