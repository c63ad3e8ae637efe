import type { SecretStore } from "@/services/types";

export function createMemorySecrets(entries = new Map<string, string>()) {
  const secrets: SecretStore = {
    read: async (key) => entries.get(key) ?? null,
    write: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
  return { ...secrets, entries };
}
