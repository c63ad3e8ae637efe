import { alarms } from "./alarms";
import { DatePicker } from "./DatePicker";
import { documents } from "./documents";
import { photoFiles } from "./photoFiles";
import { secrets } from "./secrets";
import { storage } from "./storage";

export const phoneServices = {
  storage,
  secrets,
  photoFiles,
  documents,
  alarms,
  DatePicker,
};
