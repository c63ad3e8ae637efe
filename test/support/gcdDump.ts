import sqlite from "node-sqlite3-wasm";

/** The documented columns of the Grand Comics Database. Missing text is '', not NULL. */
const SCHEMA = `
  create table gcd_publisher (
    id integer primary key, name text default '', deleted integer default 0);
  create table gcd_series (
    id integer primary key, name text default '', year_began integer,
    publisher_id integer, country_id integer, language_id integer,
    deleted integer default 0);
  create table gcd_issue (
    id integer primary key, series_id integer, number text default '',
    title text default '', volume text default '', barcode text default '',
    isbn text default '', valid_isbn text default '', key_date text default '',
    on_sale_date text default '', publication_date text default '',
    variant_of_id integer, variant_name text default '',
    deleted integer default 0)`;

type Rows = Iterable<Record<string, string | number>>;

export function writeGcdDump(
  path: string,
  tables: { gcd_publisher: Rows; gcd_series: Rows; gcd_issue: Rows },
) {
  const database = new sqlite.Database(path);
  database.exec(`begin; ${SCHEMA}`);
  for (const [table, rows] of Object.entries(tables)) {
    for (const row of rows) {
      const columns = Object.keys(row);
      const placeholders = columns.map(() => "?");
      database.run(
        `insert into ${table} (${columns.join()}) values (${placeholders.join()})`,
        Object.values(row),
      );
    }
  }
  database.exec("commit");
  database.close();
}
