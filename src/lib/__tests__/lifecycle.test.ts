import NetInfo from "@react-native-community/netinfo";
import { expect, test, vi } from "vitest";
import { watchNetwork } from "../lifecycle";

vi.mock("react-native", () => ({}));
vi.mock("@react-native-community/netinfo", () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}));

test.each(["https://rafta.example/api", "https://rafta.example/api/"])(
  "reachability is checked at the health route of %s",
  (apiUrl) => {
    watchNetwork(apiUrl);
    const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe("https://rafta.example/api/health");
  },
);
