import { account } from "./account";
import { collection } from "./collection";
import { common } from "./common";
import { item } from "./item";
import { news } from "./news";
import { pro } from "./pro";
import { quickAdd } from "./quickAdd";
import { recommendations } from "./recommendations";
import { reminders } from "./reminders";
import { scanner } from "./scanner";
import { settings } from "./settings";
import { stats } from "./stats";
import { sync } from "./sync";
import { transfer } from "./transfer";
import { wishlist } from "./wishlist";

export const en = {
  account,
  collection,
  common,
  item,
  news,
  pro,
  quickAdd,
  recommendations,
  reminders,
  scanner,
  settings,
  stats,
  sync,
  transfer,
  wishlist,
};
