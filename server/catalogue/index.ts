import type { Subject } from "../context";
import { lookupRoute } from "./lookupRoute";
import type { Candidate } from "./match";

const SELECT_CANDIDATES = `
  select add_on as "addOn", priority, type, title, series, number, publisher,
    release_date as "releaseDate", source
  from catalogue_entries where gtin = $1`;

export const catalogueRoutes: Subject = async (app, { pool }) => {
  await app.register(lookupRoute, {
    async findCandidates(gtin) {
      // A named statement is planned once per connection.
      const { rows } = await pool.query<Candidate>({
        name: "select_candidates",
        text: SELECT_CANDIDATES,
        values: [gtin],
      });
      return rows;
    },
  });
};
