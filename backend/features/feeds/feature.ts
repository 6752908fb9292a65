import type { Transaction } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import type { Feature } from "../../feature";
import { alertCarriers, queueAlerts, recordAlert, widenAlert } from "./alerts";
import { addToFeeds, removeFromFeeds } from "./entries";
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
  jobs: [alertCarriers, widenAlert],
  listeners: {
    "request.published": putOnMarket,
    "request.reopened": putOnMarket,
    async "request.edited"(tx, event) {
      await removeFromFeeds(tx, event.request);
      await putOnMarket(tx, event);
    },
    "request.closed": (tx, { request }) => removeFromFeeds(tx, request),
    "carriers.alerted": (tx, { request, carrierIds }) => recordAlert(tx, request, carrierIds),
  },
};
