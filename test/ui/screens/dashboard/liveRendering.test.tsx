import { screen } from "@testing-library/react-native";

import { buildChannel } from "../../../support/factories";
import { renderScreen } from "../../../support/renderScreen";

const KINDS = ["relay", "dac", "ir", "voltIn", "adc", "ct", "temp", "hum"] as const;
const CHANNELS = KINDS.flatMap((kind) =>
  [0, 1].map((index) => buildChannel({ id: `${kind}-${index}`, name: `${kind}-${index}`, kind, index })),
);
const REFERENCES = CHANNELS.map(({ id, deviceId }) => ({ deviceId, channelId: id }));
const ROUTES = {
  "GET /me/favorites": () => ({ items: REFERENCES }),
  "GET /.*sparklines": () => ({
    items: REFERENCES.map((reference) => ({
      ...reference,
      bars: [{ minimum: 1, maximum: 2, exceedsThreshold: false }],
    })),
  }),
};

/** A tile that renders again gives a new props object to the text that holds its name. */
async function listRenderedChannelIds(update: () => Promise<void>) {
  const previousProps = CHANNELS.map(({ name }) => screen.getByText(name).props);
  await update();
  return CHANNELS.filter(({ name }, index) => screen.getByText(name).props !== previousProps[index]).map(
    ({ id }) => id,
  );
}

describe.each(["Dashboard", "Favorites"] as const)("a live event on %s", (screenName) => {
  function renderAllChannels() {
    return renderScreen(screenName, { device: { channels: CHANNELS }, routes: ROUTES });
  }

  it("renders only the tiles whose values changed", async () => {
    const { emitReport } = await renderAllChannels();
    const changedIds = KINDS.map((kind) => `${kind}-0`);
    const changes = Object.fromEntries(changedIds.map((id) => [id, { value: 1 }]));
    expect(await listRenderedChannelIds(() => emitReport(changes))).toEqual(changedIds);
  });

  it("renders no tile if no value changed", async () => {
    const { emitReport } = await renderAllChannels();
    expect(await listRenderedChannelIds(() => emitReport({}))).toEqual([]);
  });
});
