import { prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import { alarms } from "./alarms";
import { DatePicker } from "./DatePicker";
import { documents } from "./documents";
import { photoFiles } from "./photoFiles";
import { secrets } from "./secrets";
import { storage } from "./storage";
import "./unfocusedScreens.css";

// Left alone, expo-camera fetches its browser decoder from a public CDN.
prepareZXingModule({
  overrides: {
    locateFile: () =>
      Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri,
  },
});

export const browserServices = {
  storage,
  secrets,
  photoFiles,
  documents,
  alarms,
  DatePicker,
};
