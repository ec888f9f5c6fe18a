import type { ChannelSummary } from "../../protocol/api/types";
import type { KeyValueStorage } from "../../storage/KeyValueStorage";
import { storageKeys } from "../../storage/storageKeys";
import { StoredValue } from "../../storage/StoredValue";
import { Store } from "../services/Store";

export type ChannelTexts = Pick<ChannelSummary, "name" | "onText" | "offText">;
type TextsByChannelId = Readonly<Record<string, ChannelTexts>>;

/** Names and state texts for the test device. They stay on this phone, so that no stranger's text reaches a user. */
export class LocalChannelTexts {
  readonly textsByChannelId = new Store<TextsByChannelId>({});
  private readonly storedTexts: StoredValue<TextsByChannelId>;

  constructor(storage: KeyValueStorage) {
    this.storedTexts = new StoredValue(storage, storageKeys.localChannelTexts);
  }

  async loadTexts(): Promise<void> {
    const textsByChannelId = await this.storedTexts.read();
    if (textsByChannelId) this.textsByChannelId.set(textsByChannelId);
  }

  async saveTexts(channelId: string, { name, onText, offText }: ChannelTexts): Promise<void> {
    const textsByChannelId = { ...this.textsByChannelId.get(), [channelId]: { name, onText, offText } };
    await this.storedTexts.write(textsByChannelId);
    this.textsByChannelId.set(textsByChannelId);
  }
}
