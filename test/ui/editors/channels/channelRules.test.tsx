import { screen, within } from "@testing-library/react-native";

import { buildChannel, buildCooler } from "../../../support/factories";
import { pressControl, typeIntoField } from "../../../support/fakeTimerActions";
import { buildRuleRoutes, openChannelEditor } from "../../../support/openChannelEditor";
import { buildErrorResponse } from "../../../support/stubApiRoutes";

const ADC = buildChannel({ kind: "adc", name: "Pressure", unit: "bar" });

describe("a new scale for a channel with a rule", () => {
  async function submitNewScale() {
    const channelReplies = [buildErrorResponse(409, "ruleChangeUnconfirmed")];
    const view = await openChannelEditor(ADC, { routes: buildRuleRoutes("above", 8), channelReplies });
    typeIntoField("Value at full signal", "10");
    await pressControl("button", "Save");
    return view;
  }

  it("lists the rule in a confirmation", async () => {
    await submitNewScale();
    const dialog = within(screen.getByLabelText("This affects 1 alarm rule"));
    expect(dialog.getByText("Pressure above 8 bar")).toBeOnTheScreen();
  });

  it("is saved once the owner confirms", async () => {
    const { channelRequests } = await submitNewScale();
    await pressControl("button", "Save changes");
    expect(channelRequests.at(-1)?.body).toEqual({ scaleMax: 10, confirmRuleChange: true });
  });

  it("stays unconfirmed after Cancel", async () => {
    const { channelRequests } = await submitNewScale();
    await pressControl("button", "Cancel");
    await pressControl("button", "Save");
    expect(channelRequests[1]?.body).toEqual({ scaleMax: 10, confirmRuleChange: false });
  });
});

describe("an operator", () => {
  const device = { role: "operator" } as const;

  it("can change the scale of a channel with no rule", async () => {
    await openChannelEditor(ADC, { device });
    expect(screen.getByLabelText("Value at full signal")).toBeEnabled();
  });

  it("cannot change the scale of a channel with a rule", async () => {
    await openChannelEditor(ADC, { device, routes: buildRuleRoutes("above", 8) });
    expect(screen.getByLabelText("Value at full signal")).toBeDisabled();
  });

  it("cannot relink a remote with a rule", async () => {
    await openChannelEditor(buildCooler([]), { device, routes: buildRuleRoutes("off") });
    expect(screen.getByRole("button", { name: "Current sensor: None" })).toBeDisabled();
  });

  it("cannot delete a remote with a rule", async () => {
    await openChannelEditor(buildCooler([]), { device, routes: buildRuleRoutes("off") });

    expect(screen.queryByText("Delete remote")).toBeNull();
  });
});

describe("deleting a remote", () => {
  it("lists the rules that are deleted with it", async () => {
    await openChannelEditor(buildCooler([]), { routes: buildRuleRoutes("on") });
    await pressControl("button", /Delete remote/);
    expect(within(screen.getByLabelText("Delete Cooler?")).getByText("Cooler is Cooling")).toBeOnTheScreen();
  });

  it("confirms the rule change if it listed a rule", async () => {
    const { channelRequests } = await openChannelEditor(buildCooler([]), { routes: buildRuleRoutes("on") });
    await pressControl("button", /Delete remote/);
    await pressControl("button", "Delete");
    expect(channelRequests).toEqual([{ route: "DELETE /channels/channel-1?confirmRuleChange=true" }]);
  });

  it("confirms no rule change if it listed no rule", async () => {
    const { channelRequests } = await openChannelEditor(buildCooler([]));
    await pressControl("button", /Delete remote/);
    await pressControl("button", "Delete");
    expect(channelRequests).toEqual([{ route: "DELETE /channels/channel-1?confirmRuleChange=false" }]);
  });
});
