import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import type { Item, Photo, Reminder, Stamps } from "@rafta/core/records";
import jpeg from "jpeg-js";

function createStamps(): Stamps {
  return {
    id: randomUUID(),
    createdAt: 1000,
    updatedAt: 1000,
    deletedAt: null,
    edits: { first: 1000 },
  };
}

export function createItem(fields: Partial<Item> = {}): Item {
  return {
    ...createStamps(),
    ...blankItem("comic", "USD"),
    title: "Zagor 1",
    ...fields,
  };
}

export function createPhoto(fields: Partial<Photo> = {}): Photo {
  return {
    ...createStamps(),
    itemId: randomUUID(),
    width: 8,
    height: 8,
    remoteKey: null,
    ...fields,
  };
}

export function createReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    ...createStamps(),
    itemId: null,
    note: "Pre-order",
    fireAt: 4_000_000_000_000,
    done: false,
    ...fields,
  };
}

/** Returns `record` as edited by `deviceId` at `updatedAt`. */
export function editRecord<R extends Stamps>(
  record: R,
  deviceId: string,
  updatedAt: number,
  changes: Partial<R> = {},
): R {
  const edits = { ...record.edits, [deviceId]: updatedAt };
  return { ...record, ...changes, updatedAt, edits };
}

/** A solid grey JPEG, padded with zeros to at least `byteLength`. */
export function createJpeg({ width = 8, height = 8, byteLength = 0 } = {}) {
  const pixels = Buffer.alloc(width * height * 4, 128);
  const { data } = jpeg.encode({ width, height, data: pixels });
  const bytes = new Uint8Array(Math.max(byteLength, data.length));
  bytes.set(data);
  return bytes;
}
