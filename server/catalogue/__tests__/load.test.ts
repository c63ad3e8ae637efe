import { describe, expect, it } from "vitest";
import { isDatabaseOutage } from "../../database";
import { loadCatalogue } from "../load";
import { readCatalogueFile } from "../readers";
import { setUpCatalogue } from "./harness";

const { server, writeFile, loadCsvRows, lookUpCode } = await setUpCatalogue();
const { pool } = server.database;

const ISBN = "9780306406157";
const OTHER_ISBN = "9781506711980";
const formatRow = (code, title) => `${code},,,,,${title},`;

describe("loadCatalogue", () => {
  it("writes nothing when the same file is loaded again", async () => {
    await loadCsvRows(formatRow(ISBN, "Old"));
    expect(await loadCsvRows(formatRow(ISBN, "Old"))).toMatchObject({
      codeCount: 1,
      writtenCount: 0,
    });
  });

  it("updates an entry that a later file corrects", async () => {
    await loadCsvRows(formatRow(ISBN, "Old"));
    await loadCsvRows(formatRow(ISBN, "New"));
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "New" });
  });

  it("retains the entries that a later file does not list", async () => {
    await loadCsvRows(formatRow(ISBN, "Old"));
    await loadCsvRows(formatRow(OTHER_ISBN, "New"));
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "Old" });
  });

  it("changes nothing when reading fails after valid rows", async () => {
    await loadCsvRows(formatRow(ISBN, "Old"));
    async function* readThenFail() {
      yield* readCatalogueFile(writeFile(`code,title\n${ISBN},New`));
      throw new Error("read failed");
    }
    await expect(loadCatalogue(pool, readThenFail())).rejects.toThrow(
      "read failed",
    );
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "Old" });
  });

  it("rejects when its database connection is lost", async () => {
    async function* disconnectThenRead() {
      yield* readCatalogueFile(writeFile(`code,title\n${ISBN},New`));
      await pool.query(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where usename = current_user and datname = current_database() and pid <> pg_backend_pid()
           and query like '%staged_entries%'`,
      );
      yield* readCatalogueFile(writeFile(`code,title\n${OTHER_ISBN},New`));
    }
    await expect(loadCatalogue(pool, disconnectThenRead())).rejects.toSatisfy(
      isDatabaseOutage,
    );
    expect(await lookUpCode(ISBN)).toBeNull();
  });

  it("lets lookups read the old entries during the merge", async () => {
    await loadCsvRows(formatRow(ISBN, "Old"), formatRow(OTHER_ISBN, "Old"));
    // A lock on the second entry suspends the merge after it has updated the first.
    const lockHolder = await pool.connect();
    await lockHolder.query(
      `begin; select from catalogue_entries where gtin = ${OTHER_ISBN} for update`,
    );
    const load = loadCsvRows(
      formatRow(ISBN, "New"),
      formatRow(OTHER_ISBN, "New"),
    );
    const findBlockedQueries = () =>
      pool.query(
        `select from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
      );
    await expect
      .poll(findBlockedQueries, { timeout: 30_000 })
      .toHaveProperty("rowCount", 1);

    const resultDuringMerge = await lookUpCode(ISBN);
    lockHolder.release(true);
    await load;

    expect(resultDuringMerge).toMatchObject({ title: "Old" });
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "New" });
  });
});

describe("rows of one file that share a code", () => {
  it("become the first of them when they describe one product", async () => {
    await loadCsvRows(
      formatRow(ISBN, "First"),
      formatRow("0306406152", "Another"),
    );
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "First" });
  });

  it("become their series when their numbers differ", async () => {
    await loadCsvRows(
      `${ISBN},manga,Akira,1,,Akira 1,1984`,
      `${ISBN},manga,Akira,2,,Akira 2,1985`,
    );
    expect(await lookUpCode(ISBN)).toMatchObject({
      title: "Akira",
      number: null,
      releaseDate: null,
    });
  });

  it("are skipped and counted when their series differ", async () => {
    const report = await loadCsvRows(
      `${ISBN},manga,Akira,1,,Akira 1,`,
      `${ISBN},manga,Domu,1,,Domu 1,`,
    );
    expect(report.ambiguousCount).toBe(1);
    expect(await lookUpCode(ISBN)).toBeNull();
  });
});
