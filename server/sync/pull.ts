import type { RecordKind } from "@rafta/core/records";
import { SYNC_LIMITS } from "@rafta/core/sync";
import { sql } from "drizzle-orm";
import type { History } from "./history";
import { records } from "./tables";

export type Row = { kind: RecordKind; body: string };

/** The next page of changes after `cursor`, without the places from `own.from` to `own.to`. */
export async function pull(
  { tx, accountId, head }: History,
  cursor: number,
  own: { from: number; to: number },
): Promise<{ rows: Row[]; cursor: number }> {
  const after = cursor === own.from - 1 ? own.to : cursor;
  if (after === head.seq) return { rows: [], cursor: after };
  const { rows } = await tx.execute<Row & { seq: string; total: string }>(sql`
    select kind, body, seq, total from (
      select kind, body, seq,
        sum(octet_length(body)) over (order by seq rows unbounded preceding) as total
      from (
        select kind, body, seq from ${records}
        where account_id = ${accountId} and seq > ${after}
          and seq not between ${own.from} and ${own.to}
        order by seq limit ${SYNC_LIMITS.records}) as following
    ) as page
    where total - octet_length(body) < ${SYNC_LIMITS.pageLength}
    order by seq`);
  const last = rows.at(-1);
  const isFull =
    rows.length === SYNC_LIMITS.records ||
    Number(last?.total) >= SYNC_LIMITS.pageLength;
  return { rows, cursor: isFull ? Number(last?.seq) : head.seq };
}
