import { StoredValue } from "../../src/storage/StoredValue";
import { MemoryStorage } from "../support/MemoryStorage";

it("reads the value that was written under its key", async () => {
  const storage = new MemoryStorage();
  await new StoredValue(storage, "key").write({ count: 1 });

  expect(await new StoredValue(storage, "key").read()).toEqual({ count: 1 });
});

it("reads invalid JSON as missing", async () => {
  const storage = new MemoryStorage();
  await storage.setItem("key", '{"count":');

  expect(await new StoredValue(storage, "key").read()).toBeNull();
});
