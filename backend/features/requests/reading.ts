import { threadIdOf } from "@incotro/domain/chat";
import { Refusal } from "@incotro/domain/errors";
import type { Page } from "@incotro/domain/fields";
import type { TransportRequest } from "@incotro/domain/requests";
import { sql } from "kysely";

import type { Scope } from "../../context";
import { seek, toPage } from "../../db/paging";
import { blockedBetween } from "../../privacy/standing";
import { notFound } from "../../refusals";
import { isOpen } from "./lifecycle";
import { requestView, selectRequests } from "./request-view";

export async function readRequest(
  scope: Scope,
  viewerId: string,
  requestId: string,
): Promise<TransportRequest> {
  const row = await selectRequests(scope.db, viewerId)
    .select([
      blockedBetween(viewerId, sql.ref("requests.customer_id")).as("blocked"),
      sql<boolean>`exists (select from threads where id = ${threadIdOf(requestId, viewerId)})`.as(
        "has_thread",
      ),
    ])
    .where("requests.id", "=", requestId)
    .executeTakeFirstOrThrow(notFound);

  if (viewerId !== row.customer_id && viewerId !== row.booked_carrier_id) {
    if (row.hidden_at || row.blocked) throw notFound();
    if (!isOpen(scope, row) && !row.my_offer && !row.has_thread)
      throw new Refusal("request_closed");
  }
  return requestView(scope, viewerId, row);
}

export async function listMyRequests(
  scope: Scope,
  viewerId: string,
  cursor?: string,
): Promise<Page<TransportRequest>> {
  const mine = selectRequests(scope.db, viewerId).where("customer_id", "=", viewerId);
  const rows = await seek(mine, { by: ["active", "seq"], direction: "desc" }, cursor).execute();
  return toPage(rows, (row) => requestView(scope, viewerId, row));
}
