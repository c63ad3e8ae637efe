import { expect, onTestFinished, test, vi } from "vitest";
import { replaceRowCode } from "../_lib/tray";
import { retryTrayLookups, startTrayLookups } from "../_lib/trayLookups";
import {
  COMIC_UPC,
  createMatch,
  MANGA_ISBN,
  MANGA_MATCH,
  openTray,
} from "./fixtures/tray";

const NETWORK_ERROR = new Error("Network error.");
const MATCH_WITH_COVER = { ...MANGA_MATCH, coverUrl: "/covers/1.jpg" };

async function startLookups(codes, dependencies) {
  const tray = await openTray();
  for (const code of codes)
    await tray.addRow(code, { lookupStatus: "pending" });
  onTestFinished(
    startTrayLookups({
      kept: tray.kept,
      onStorageError: expect.unreachable,
      ...dependencies,
    }),
  );
  return tray;
}

function waitForStatus(tray, expectedStatus) {
  return vi.waitUntil(() =>
    tray.getRows().every(({ lookupStatus }) => lookupStatus === expectedStatus),
  );
}

test("a retry looks up the rows that failed", async () => {
  const fetchMatch = vi
    .fn()
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue(MANGA_MATCH);
  const tray = await startLookups([MANGA_ISBN], { fetchMatch });
  await waitForStatus(tray, "unreachable");
  await retryTrayLookups(tray.kept);
  await expect.poll(tray.getRows).toMatchObject([{ match: MANGA_MATCH }]);
});

test("a retry skips codes that the catalogue lacks", async () => {
  const fetchMatch = vi.fn().mockResolvedValue(null);
  const tray = await startLookups([MANGA_ISBN], { fetchMatch });
  await waitForStatus(tray, "done");
  await retryTrayLookups(tray.kept);
  expect(fetchMatch).toHaveBeenCalledTimes(1);
});

test("an offline tray of 20 rows sends only 4 requests", async () => {
  const fetchMatch = vi.fn().mockRejectedValue(NETWORK_ERROR);
  const tray = await startLookups(Array(20).fill(MANGA_ISBN), { fetchMatch });
  await waitForStatus(tray, "unreachable");
  expect(fetchMatch).toHaveBeenCalledTimes(4);
});

test("an add-on read during a lookup discards the bare code's match", async () => {
  let resolveBareLookup;
  const fetchMatch = vi
    .fn(async (code) => createMatch({ title: code }))
    .mockReturnValueOnce(
      new Promise((resolve) => (resolveBareLookup = resolve)),
    );
  const tray = await startLookups([COMIC_UPC], { fetchMatch });
  await replaceRowCode(tray.kept, tray.getRows()[0].id, `${COMIC_UPC}00211`);
  resolveBareLookup(createMatch({ title: COMIC_UPC }));
  await waitForStatus(tray, "done");
  expect(tray.getRows()[0].match.title).toBe(`${COMIC_UPC}00211`);
});

test("a match's cover is downloaded into the row", async () => {
  const cover = { id: "photo", width: 2, height: 3 };
  const tray = await startLookups([MANGA_ISBN], {
    fetchMatch: async () => MATCH_WITH_COVER,
    downloadCover: async () => cover,
  });
  await expect.poll(tray.getRows).toMatchObject([{ cover }]);
});

test("a failed cover download keeps the match", async () => {
  const downloadCover = vi.fn().mockRejectedValue(NETWORK_ERROR);
  const tray = await startLookups([MANGA_ISBN], {
    fetchMatch: async () => MATCH_WITH_COVER,
    downloadCover,
  });
  await vi.waitFor(() => expect(downloadCover).toHaveBeenCalled());
  expect(tray.getRows()).toMatchObject([
    { match: MATCH_WITH_COVER, cover: null },
  ]);
});
