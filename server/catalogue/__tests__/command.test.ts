import { spawnSync } from "node:child_process";
import { describe, expect, it, onTestFinished } from "vitest";
import { createEmptyDatabase } from "../../../test/support/database";
import { formatEditionLine, setUpCatalogue } from "./harness";

const { server, writeFile, lookUpCode } = await setUpCatalogue();

function runCommand(args, databaseUrl = server.database.url) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "server/catalogue/command.ts", ...args],
    { env: { ...process.env, DATABASE_URL: databaseUrl }, encoding: "utf8" },
  );
}

describe("npm run catalogue", () => {
  it("migrates an empty database, loads the file and reports skipped rows", async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);
    const path = writeFile("code,title\n9780306406157,Akira\n123,Domu\n");

    const { status, stdout } = runCommand(["load", path], database.url);

    expect(status).toBe(0);
    expect(stdout).toContain("skipped 1: invalid code (first at row 3)");
    expect(stdout).toContain("added or updated 1");
  });

  it("passes hyphenated, comma-separated prefixes to the loader", async () => {
    const isbn_13 = ["9786257590341", "9780306406157"];
    const path = writeFile(formatEditionLine({ title: "Akira", isbn_13 }));

    runCommand(["load", path, "--prefix", "978-605,978-625"]);

    expect(await lookUpCode(isbn_13[0])).not.toBeNull();
    expect(await lookUpCode(isbn_13[1])).toBeNull();
  });

  it("prints its usage and exits with 0 for --help", () => {
    const { status, stdout } = runCommand(["--help"]);
    expect(status).toBe(0);
    expect(stdout).toMatch(/^Usage:/);
  });

  it.each([
    [/^Usage:/, []],
    [/^There is no file at .*connect\.csv/, ["load", "connect.csv"]],
    [
      /^--prefix must be the start of an ISBN-13/,
      ["load", writeFile(""), "--prefix", "605"],
    ],
    [/^The file has no usable row/, ["load", writeFile("")]],
  ])("exits with 1 and the message %s", (message, args) => {
    const { status, stderr } = runCommand(args);
    expect(status).toBe(1);
    expect(stderr).toMatch(message);
  });
});
