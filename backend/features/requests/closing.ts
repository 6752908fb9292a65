import { approximate } from "@incotro/domain/places";
import { cancelRefusal } from "@incotro/domain/request-rules";
import type { TransportRequest } from "@incotro/domain/requests";

import type { Context, Transaction } from "../../context";
import type { Job } from "../../jobs/job";
import { refuseWith } from "../../refusals";
import {
  cancelBookedRequest,
  closeRequest,
  lockOwnRequest,
  lockRequest,
  statusOf,
  updateRequest,
} from "./lifecycle";
import { readRequest } from "./reading";

const EXPIRY_BATCH = 50;

export function cancelRequest(
  ctx: Context,
  customerId: string,
  requestId: string,
  reason: string,
): Promise<TransportRequest> {
  return ctx.transaction(async (tx) => {
    const request = await lockOwnRequest(tx, customerId, requestId);
    refuseWith(cancelRefusal(statusOf(tx, request)));
    if (request.status === "open") {
      await closeRequest(tx, request, { status: "cancelled" });
    } else {
      await tx.announce("request.bookingCancelled", {
        request: await cancelBookedRequest(tx, request),
        reason,
      });
    }
    return readRequest(tx, customerId, requestId);
  });
}

/** Gives how many it found. */
async function expireBatch(tx: Transaction): Promise<number> {
  const due = await tx.db
    .selectFrom("requests")
    .selectAll()
    .where("status", "=", "open")
    .where("expires_at", "<=", tx.now())
    // Without an order, PostgreSQL expects early finds and reads the whole table for them.
    .orderBy("expires_at")
    .limit(EXPIRY_BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  for (const request of due) await closeRequest(tx, request, { status: "expired" });
  return due.length;
}

export const expireRequests: Job = {
  name: "expire-requests",
  schedule: "* * * * *",
  async run(ctx) {
    while ((await ctx.transaction(expireBatch)) === EXPIRY_BATCH);
  },
};

export async function cancelOpenRequestsOf(tx: Transaction, customerId: string): Promise<void> {
  const open = await tx.db
    .selectFrom("requests")
    .selectAll()
    .where("customer_id", "=", customerId)
    .where("status", "=", "open")
    .forNoKeyUpdate()
    .execute();
  for (const request of open) await closeRequest(tx, request, { status: "cancelled" });
}

export async function hideRequest(tx: Transaction, requestId: string): Promise<void> {
  const request = await updateRequest(tx, await lockRequest(tx, requestId), {
    hidden_at: tx.now(),
  });
  if (request.status === "open") await closeRequest(tx, request, { status: "cancelled" });
}

/** A request that had a trip stays for its carrier, without what could point to the customer. */
export async function eraseRequestsOf(tx: Transaction, customerId: string): Promise<void> {
  await cancelOpenRequestsOf(tx, customerId);
  await tx.db
    .deleteFrom("requests")
    .where("customer_id", "=", customerId)
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom("trips").select("id").whereRef("request_id", "=", "requests.id")),
      ),
    )
    .execute();
  const kept = await tx.db
    .selectFrom("requests")
    .selectAll()
    .where("customer_id", "=", customerId)
    .execute();
  for (const request of kept) {
    await updateRequest(tx, request, {
      pickup: JSON.stringify(approximate(request.pickup)),
      dropoff: request.dropoff && JSON.stringify(approximate(request.dropoff)),
      description: "",
      photo_ids: [],
    });
  }
}
