import type { Transaction } from "../../context";
import type { Job } from "../../jobs/job";
import { deletePhotos } from "./photo-files";

const BATCH_SIZE = 500;

async function sweepBatch(tx: Transaction): Promise<number> {
  // A photo that is being attached right now is locked, and waits for the next sweep.
  const due = await tx.db
    .selectFrom("media")
    .select("id")
    .where("sweep_at", "<=", tx.now())
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const checked = await tx.db
    .updateTable("media")
    .set({ sweep_at: null })
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(due.map(({ id }) => id)))))
    .returning((eb) => [
      "id",
      eb
        .exists(eb.selectFrom("media_uses").select("holder").whereRef("media_id", "=", "media.id"))
        .as("inUse"),
    ])
    .execute();
  const unusedIds = checked.filter(({ inUse }) => !inUse).map(({ id }) => id);
  await deletePhotos(tx, "id", unusedIds);
  return due.length;
}

/** Deletes photos that were never attached, or that nothing shows any more. */
export const sweepPhotos: Job = {
  name: "sweep-photos",
  schedule: "17 * * * *",
  async run(ctx) {
    let swept = BATCH_SIZE;
    while (swept === BATCH_SIZE) swept = await ctx.transaction(sweepBatch);
  },
};
