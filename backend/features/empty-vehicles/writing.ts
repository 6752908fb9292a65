import { dayAt, endOfDay, plannedDayError } from "@incotro/domain/days";
import type {
  EmptyVehicle,
  EmptyVehicleChanges,
  NewEmptyVehicle,
} from "@incotro/domain/empty-vehicles";
import { Refusal } from "@incotro/domain/errors";
import type { Insertable } from "kysely";

import type { Context, Scope, Transaction } from "../../context";
import type { CarrierTables, EmptyVehicleRow } from "../../db/tables/carriers";
import { isVerifiedCarrier } from "../../privacy/standing";
import { notFound } from "../../refusals";
import { resolvePlace } from "../places/resolve-place";
import { readVehicle } from "./reading";
import { vehicleWay } from "./ways";

type PostColumns = Omit<Insertable<CarrierTables["empty_vehicles"]>, "carrier_id" | "created_at">;

async function requireVerified(scope: Scope, carrierId: string): Promise<void> {
  const { verified } = await scope.db
    .selectNoFrom(isVerifiedCarrier(carrierId).as("verified"))
    .executeTakeFirstOrThrow();
  if (!verified) throw new Refusal("carrier_not_verified");
}

/** Checks what a carrier wrote, and works out all that follows from it. */
export function settlePost(post: NewEmptyVehicle, now: Date): PostColumns {
  const { place: origin, timeZone } = resolvePlace(post.origin, "origin");
  const { place: destination } = resolvePlace(post.destination, "destination");
  const dayError = plannedDayError(post.date, dayAt(now, timeZone));
  if (dayError) throw new Refusal("invalid", { date: dayError });
  return {
    vehicle_type: post.vehicleType,
    origin: JSON.stringify(origin),
    destination: JSON.stringify(destination),
    ...vehicleWay(origin, destination),
    date: post.date,
    capacity: post.capacity,
    note: post.note,
    expires_at: endOfDay(post.date, timeZone),
  };
}

export async function ownVehicle(
  { db }: Scope,
  carrierId: string,
  vehicleId: string,
): Promise<EmptyVehicleRow> {
  const vehicle = await db
    .selectFrom("empty_vehicles")
    .selectAll()
    .where("id", "=", vehicleId)
    .where("deleted_at", "is", null)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
  if (vehicle.carrier_id !== carrierId) throw new Refusal("forbidden");
  return vehicle;
}

export async function postVehicle(
  scope: Scope,
  carrierId: string,
  post: NewEmptyVehicle,
): Promise<EmptyVehicle> {
  await requireVerified(scope, carrierId);
  const columns = settlePost(post, scope.now());
  const { id } = await scope.db
    .insertInto("empty_vehicles")
    .values({ ...columns, carrier_id: carrierId, created_at: scope.now() })
    .returning("id")
    .executeTakeFirstOrThrow();
  return readVehicle(scope, carrierId, id);
}

/** A new date also brings an expired post back. */
export function editVehicle(
  ctx: Context,
  carrierId: string,
  vehicleId: string,
  changes: EmptyVehicleChanges,
): Promise<EmptyVehicle> {
  return ctx.transaction(async (tx) => {
    const before = await ownVehicle(tx, carrierId, vehicleId);
    const post = { ...before, vehicleType: before.vehicle_type, ...changes };
    await requireVerified(tx, carrierId);
    const columns = settlePost(post, tx.now());
    await tx.db.updateTable("empty_vehicles").set(columns).where("id", "=", vehicleId).execute();
    return readVehicle(tx, carrierId, vehicleId);
  });
}

/** Takes down one post, or all of a carrier's. */
export async function takeDown(scope: Scope, by: "id" | "carrier_id", id: string): Promise<void> {
  await scope.db
    .updateTable("empty_vehicles")
    .set({ deleted_at: scope.now() })
    .where(by, "=", id)
    .where("deleted_at", "is", null)
    .execute();
}

export async function deleteVehicle(
  scope: Scope,
  carrierId: string,
  vehicleId: string,
): Promise<void> {
  await ownVehicle(scope, carrierId, vehicleId);
  await takeDown(scope, "id", vehicleId);
}

export async function eraseVehiclesOf({ db }: Transaction, carrierId: string): Promise<void> {
  await db.deleteFrom("empty_vehicles").where("carrier_id", "=", carrierId).execute();
}
