import { useEffect, useState } from "react";
import type { Archive } from "@/lib/archive";
import { openDevice, type Device } from "@/lib/device";
import { openArchiveSlot } from "@/lib/settings";
import { useServices } from "@/services/context";
import type { Services } from "@/services/types";

/** Outlives the screens, so that starting again after a crash makes no second writer. */
const devices = new WeakMap<Services, Promise<Device>>();

/** Opens storage and the archive on screen, following each change of archive. A failure goes to the error boundary. */
export function useOpenDevice() {
  const services = useServices();
  const [opened, setOpened] = useState<{ device: Device; archive: Archive }>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    const opening = devices.get(services) ?? openDevice(services);
    devices.set(services, opening);
    const watching = opening.then(
      (device) => {
        let wanted: string | undefined;
        const follow = () => {
          const name = device.kept.get(openArchiveSlot);
          if (name === wanted) return;
          wanted = name;
          device.openArchive(name).then(
            (archive) => name === wanted && setOpened({ device, archive }),
            (error: unknown) => setFailure({ error }),
          );
        };
        follow();
        return device.kept.subscribe(follow);
      },
      (error: unknown) => {
        devices.delete(services);
        setFailure({ error });
      },
    );
    return () => void watching.then((stop) => stop?.());
  }, [services]);

  if (failure) throw failure.error;
  return opened;
}
