import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { impactAsync } from "expo-haptics";
import { AppState } from "react-native";
import { Scanner } from "@/components/scanner";
import { ServicesContext } from "@/services/context";

jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  useCameraPermissions: jest.fn(),
}));
jest.mock("expo-haptics", () => ({ impactAsync: jest.fn() }));
jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("@expo/vector-icons/Ionicons", () => "Icon");
jest.useFakeTimers();

const ISBN = "9781506711980";
const COMIC_UPC = "761941353067";

const onScan = jest.fn();
const refreshPermission = jest.fn();
/** Never settles, as on Android when the capture is cancelled. */
const takePicture = jest
  .spyOn(CameraView.prototype, "takePictureAsync")
  .mockReturnValue(new Promise(() => {}));

beforeEach(() => void jest.clearAllMocks());

function renderScanner(permission = { granted: true }) {
  useCameraPermissions.mockReturnValue([
    permission,
    jest.fn(),
    refreshPermission,
  ]);
  render(
    <ServicesContext value={{}}>
      <Scanner type="comic" onScan={onScan} />
    </ServicesContext>,
  );
}

function queryCamera() {
  return screen.UNSAFE_queryByType(CameraView);
}

function emitBarcode(data) {
  act(() => queryCamera().props.onBarcodeScanned({ type: "ean13", data }));
}

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  act(() => listener(state));
}

test("30 frames of one code give one haptic tick", () => {
  renderScanner();
  for (let frameIndex = 0; frameIndex < 30; frameIndex++) emitBarcode(ISBN);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test("only a comic's UPC takes a picture, without the shutter sound", () => {
  renderScanner();
  emitBarcode(ISBN);
  emitBarcode(COMIC_UPC);
  expect(takePicture.mock.calls).toEqual([
    [{ pictureRef: true, shutterSound: false }],
  ]);
});

test("a capture that never settles times out with the bare code", async () => {
  renderScanner();
  emitBarcode(COMIC_UPC);
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await expect(onScan.mock.calls[0][0].fullCode).resolves.toBe(COMIC_UPC);
});

test("a preview stalled by a capture does not repeat the scan", async () => {
  renderScanner();
  emitBarcode(COMIC_UPC);
  await act(() => jest.advanceTimersByTimeAsync(2500));
  emitBarcode(COMIC_UPC);
  expect(onScan).toHaveBeenCalledTimes(1);
});

test("the Torch switch enables the torch", () => {
  renderScanner();
  fireEvent.press(screen.getByRole("switch", { name: "Torch" }));
  expect(queryCamera().props.enableTorch).toBe(true);
});

test("the camera unmounts in the background", () => {
  renderScanner();
  emitAppState("background");
  expect(queryCamera()).toBeNull();
});

test("a permanent denial offers only Settings", () => {
  renderScanner({ granted: false, canAskAgain: false });
  expect(screen.getByRole("button")).toHaveTextContent("Open Settings");
});

test("returning from Settings reads the permission again", () => {
  renderScanner({ granted: false, canAskAgain: false });
  emitAppState("active");
  expect(refreshPermission).toHaveBeenCalledTimes(1);
});
