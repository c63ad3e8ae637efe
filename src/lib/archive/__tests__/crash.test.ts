import { isDeepStrictEqual } from "node:util";
import { itemFieldsSchema, priceOf } from "@rafta/core/item";
import { compareKeys, fold, sortKey } from "@rafta/core/text";
import BigNumber from "bignumber.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import { createItems, failWrites, openTestArchive, OWNED } from "./support";

/*
 * The model maps each id to `{ fields, isDeleted }`. Each operation returns the
 * model entries it expects to change, with `undefined` for a purged item.
 */

const WORDS = ["Zagor", "Çizgi", "conan", "Işık", "iron", "2", "10"];
const word = fc.constantFrom(...WORDS);
const amount = fc.constantFrom(null, "0.00", "0.10", "19.99", "999999999.99");
const fields = fc.record(
  {
    title: fc.tuple(word, word).map((words) => words.join(" ")),
    status: fc.constantFrom("owned", "owned", "wishlist"),
    series: word,
    tags: fc.uniqueArray(word, { maxLength: 2 }),
    currency: fc.constantFrom("USD", "TRY"),
    purchasePrice: amount,
    currentValue: amount,
    quantity: fc.constantFrom(1, 3, 9999),
    // The long value makes a chunk overflow into part entries.
    notes: fc.constantFrom(null, "iron", "conan", "!".repeat(6000)),
  },
  { requiredKeys: [], noNullPrototype: true },
);

const OPERATIONS = {
  save({ archive, nextNumber }, { count, changes }) {
    const items = createItems(count, changes, nextNumber);
    const expected = items.map(({ id, ...fields }) => [
      id,
      { fields, isDeleted: false },
    ]);
    return { expected, result: archive.saveRecords({ items }) };
  },
  edit({ archive, selection }, { changes }) {
    const expected = selection
      .filter(([, { isDeleted }]) => !isDeleted)
      .map(([id, { fields }]) => [
        id,
        { fields: { ...fields, ...changes }, isDeleted: false },
      ]);
    const result = archive.updateItems(getIds(selection), () => changes);
    return { expected, result };
  },
  delete: ({ archive, selection }) => ({
    expected: setDeleted(selection, true),
    result: archive.deleteRecords("item", getIds(selection)),
  }),
  restore: ({ archive, selection }) => ({
    expected: setDeleted(selection, false),
    result: archive.restoreItems(getIds(selection)),
  }),
  purge: ({ archive, selection }) => ({
    expected: selection
      .filter(([, { isDeleted }]) => isDeleted)
      .map(([id]) => [id, undefined]),
    result: archive.purgeItems(getIds(selection)),
  }),
  undo({ model, undoStack }, { offset }) {
    const [entry] = undoStack.splice(offset % (undoStack.length || 1), 1);
    if (!entry) return { expected: [], result: Promise.resolve() };
    const expected = entry.written
      .filter(([id, state]) => isDeepStrictEqual(model.get(id), state))
      .map(([id, state]) => [
        id,
        entry.previousModel.get(id) ?? { ...state, isDeleted: true },
      ]);
    return { expected, result: entry.undo() };
  },
};

const step = fc.record({
  operation: fc.constantFrom("save", "edit", ...Object.keys(OPERATIONS)),
  changes: fields,
  count: fc.constantFrom(1, 1, 20, 150),
  offset: fc.nat(20),
  stride: fc.constantFrom(1, 7, 100),
  fault: fc.constantFrom("none", "none", "failOnce", "full", "crash"),
  successfulWrites: fc.nat(3),
  writesSnapshots: fc.boolean(),
});

const getIds = (entries) => entries.map(([id]) => id);

function setDeleted(entries, isDeleted) {
  return entries.map(([id, { fields }]) => [id, { fields, isDeleted }]);
}

function readModel(archive) {
  const model = new Map();
  for (const { record } of archive.records.listRecords("item")) {
    if (record.purged) continue;
    const isDeleted = record.deletedAt !== null;
    model.set(record.id, { fields: itemFieldsSchema.parse(record), isDeleted });
  }
  return model;
}

/** Fails unless every item is exactly as one of `allowedModels` has it. */
function expectItemsFrom(actualModel, allowedModels) {
  const ids = [actualModel, ...allowedModels].flatMap((each) => [
    ...each.keys(),
  ]);
  const isAllowed = (id) =>
    allowedModels.some((model) =>
      isDeepStrictEqual(actualModel.get(id), model.get(id)),
    );
  expect([...new Set(ids)].filter((id) => !isAllowed(id))).toEqual([]);
}

function expectReadsToMatch(archive, model, language) {
  const live = [...model]
    .filter(([, { isDeleted }]) => !isDeleted)
    .map(([id, { fields }]) => ({ id, ...fields }));
  const owned = live.filter(({ status }) => status === "owned");
  const findIds = (query) => archive.findItems({ ...OWNED, ...query }).getIds();
  const joinIds = (items) => items.map(({ id }) => id).join();

  const byTitle = owned
    .map((item) => ({ ...item, key: sortKey(item.title, language) }))
    .sort((a, b) => compareKeys(a.key, b.key));
  expect(findIds({}).join()).toBe(joinIds(byTitle));

  const matches = byTitle.filter(({ title, series, tags, notes }) =>
    fold(["", title, series, ...tags, notes].join(" ")).includes(" co"),
  );
  expect(findIds({ text: "co" }).join()).toBe(joinIds(matches));

  const priced = owned
    .filter((item) => priceOf(item) !== null)
    .sort(
      (a, b) => compareKeys(a.currency, b.currency) || priceOf(a) - priceOf(b),
    );
  const unpriced = owned.filter((item) => priceOf(item) === null);
  expect(findIds({ sort: { by: "price", descending: false } }).join()).toBe(
    joinIds([...priced, ...unpriced]),
  );

  const dollarValues = priced
    .filter(({ currency }) => currency === "USD")
    .map((item) => BigNumber(priceOf(item)).times(item.quantity));
  const { count, byCurrency } = archive.getSummary();
  expect([count, byCurrency.USD?.value ?? "0.00"]).toEqual([
    owned.length,
    BigNumber.sum(0, ...dollarValues).toFixed(2),
  ]);

  const [usedTag] = archive.listUsedValues("tags", { typed: "zagor" });
  expect(usedTag?.count ?? 0).toBe(
    live.filter(({ tags }) => tags.includes("Zagor")).length,
  );
}

async function runSteps(steps) {
  const storage = memoryStorage();
  let language = "en";
  let archive = await openTestArchive(storage);
  let model = new Map();
  let undoStack = [];

  for (const [stepIndex, step] of steps.entries()) {
    const { operation, offset, stride, fault, successfulWrites } = step;
    if (fault !== "none") {
      failWrites(
        storage,
        successfulWrites,
        fault === "failOnce" ? 1 : Infinity,
      );
    }
    const selection = [...model].filter(
      (_, index) => (index + offset) % stride === 0,
    );
    const nextNumber = stepIndex * 1000;
    const { expected, result } = OPERATIONS[operation](
      { archive, model, selection, undoStack, nextNumber },
      step,
    );
    const [outcome] = await Promise.allSettled([result]);
    if (step.writesSnapshots) await archive.writeOrderSnapshots();
    storage.beforeWrite = undefined;

    const expectedModel = new Map([...model, ...expected]);
    const otherLanguage = offset % 2 ? "tr" : "en";
    const reopened = await openTestArchive(storage, {
      language: otherLanguage,
    });
    const storedModel = readModel(reopened);
    if (outcome.status === "fulfilled") {
      expectItemsFrom(storedModel, [expectedModel]);
      const undo = outcome.value;
      if (undo)
        undoStack.push({ undo, written: expected, previousModel: model });
    } else {
      expect(outcome.reason.reason).toBe("storageFailed");
      expectItemsFrom(storedModel, [model, expectedModel]);
    }
    model = storedModel;
    expectItemsFrom(readModel(archive), [model]);
    expectReadsToMatch(archive, model, language);
    expectReadsToMatch(reopened, model, otherLanguage);

    if (fault === "crash") {
      [archive, language, undoStack] = [reopened, otherLanguage, []];
    }
  }
}

test("confirmed writes survive failures and crashes, and reads equal a recomputation", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), runSteps),
    { seed: 1, numRuns: 60 },
  );
});
