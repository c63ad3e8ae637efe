import { createHmac } from "node:crypto";
import type { Settings } from "../settings";

/** Keyed, so that a copy of the database cannot be searched for a short code or an address. */
export function keyedHash(
  settings: Settings,
  ...parts: (string | number)[]
): string {
  return createHmac("sha256", settings.TOKEN_SECRET)
    .update(JSON.stringify(parts))
    .digest("base64url");
}
