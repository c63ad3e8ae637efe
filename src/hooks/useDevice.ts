import { createContext, use } from "react";
import type { Device } from "@/lib/device";

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("The device's storage is not open yet.");
  return device;
}
