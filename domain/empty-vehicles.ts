import { z } from "zod";

import { vehicleTypeSchema } from "./carriers";
import { daySchema, idSchema, instantSchema, line, text } from "./fields";
import { LIMITS } from "./limits";
import { carrierSummarySchema } from "./people";
import { placeInput, placeSchema } from "./places";

const note = text(LIMITS.noteLength);
const content = z.object({
  vehicleType: vehicleTypeSchema,
  origin: placeInput,
  destination: placeInput,
  date: daySchema,
  capacity: line(LIMITS.nameLength).min(1),
  note,
});

export const newEmptyVehicle = content.extend({ note: note.default("") });
export type NewEmptyVehicle = z.infer<typeof newEmptyVehicle>;

export const emptyVehicleChanges = content.partial();
export type EmptyVehicleChanges = z.infer<typeof emptyVehicleChanges>;

export const emptyVehicleSchema = content.extend({
  id: idSchema,
  carrierId: idSchema,
  carrier: carrierSummarySchema,
  origin: placeSchema,
  destination: placeSchema,
  capacity: z.string(),
  note: z.string(),
  status: z.enum(["active", "expired"]),
  createdAt: instantSchema,
});
export type EmptyVehicle = z.infer<typeof emptyVehicleSchema>;
