import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "../types";

export const documents: Documents = {
  read: async (address) => new File(address).bytes(),
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async clearCache() {
    // The system may own entries that the app cannot delete.
    await Promise.allSettled(
      Paths.cache.list().map(async (entry) => entry.delete()),
    );
  },
};
