import { lte } from "drizzle-orm";
import type { AccountServices } from "./services";
import { attempts, emailCodes, sessions } from "./tables";

export async function removeExpired({ db, now }: AccountServices) {
  for (const table of [sessions, emailCodes, attempts]) {
    await db.delete(table).where(lte(table.expiresAt, new Date(now())));
  }
}
