import type { Documents } from "@/services/types";

export const documents: Documents = {
  read: async (address) =>
    new Uint8Array(await (await fetch(address)).arrayBuffer()),
  async share({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
  // Object URLs are in memory only.
  async clearCache() {},
};
