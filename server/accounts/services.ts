import type { Db } from "../database";
import type { Mailer } from "../mail";
import type { Settings } from "../settings";

export interface AccountServices {
  db: Db;
  settings: Settings;
  mailer: Mailer;
  now: () => number;
}
