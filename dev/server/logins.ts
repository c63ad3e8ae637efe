import { hashPassword } from "../../server/accounts/passwords";
import { accounts } from "../../server/accounts/tables";
import type { Database } from "../../server/database";
import type { Settings } from "../../server/settings";
import logins from "../logins.json";

export async function loadLogins({ db }: Database, settings: Settings) {
  for (const { email, password } of logins) {
    const passwordHash = await hashPassword(settings, password);
    await db
      .insert(accounts)
      .values({ email, passwordHash })
      .onConflictDoUpdate({ target: accounts.email, set: { passwordHash } });
  }
}
