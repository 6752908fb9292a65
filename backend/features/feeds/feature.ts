import { isDeepStrictEqual } from "node:util";

import type { Transaction } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import type { Feature } from "../../feature";
import { alertAtOnce, alertCarriers, queueAlerts, recordAlert, widenAlert } from "./alerts";
import { addToFeeds, entriesOf, removeFromFeeds } from "./entries";
import { listEmergencies, listForYou } from "./reading";

async function putOnMarket(tx: Transaction, { request }: { request: RequestRow }): Promise<void> {
  await addToFeeds(tx, request);
  await queueAlerts(tx, request);
}

export const feeds: Feature = {
  routes: {
    "GET /requests/for-you": (ctx, { viewer, query }) => listForYou(ctx, viewer.id, query),
    "GET /requests/emergencies": (ctx, { viewer, query }) =>
      listEmergencies(ctx, viewer.id, query.cursor),
  },
  jobs: [alertCarriers, alertAtOnce, widenAlert],
  listeners: {
    "request.published": putOnMarket,
    "request.reopened": putOnMarket,
    async "request.edited"(tx, { request, before, termsChanged }) {
      // New text or photos reach no new carrier; a corrected county does.
      if (!termsChanged && isDeepStrictEqual(entriesOf(before), entriesOf(request))) return;
      await removeFromFeeds(tx, request);
      await putOnMarket(tx, { request });
    },
    "request.closed": (tx, { request }) => removeFromFeeds(tx, request),
    "carriers.alerted": (tx, { request, carrierIds }) => recordAlert(tx, request, carrierIds),
  },
};
