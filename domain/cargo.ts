import { z } from "zod";

import { line, positiveNumber } from "./fields";
import { LIMITS } from "./limits";

export const REQUEST_TYPES = ["vehicle", "move", "freight", "assistance"] as const;
export const requestTypeSchema = z.enum(REQUEST_TYPES);
export type RequestType = z.infer<typeof requestTypeSchema>;

export const VEHICLE_SERVICES = ["tow", "transport"] as const;

export const PROBLEMS = [
  "flat_tyre",
  "battery",
  "engine",
  "accident",
  "fuel",
  "locked_out",
  "stuck",
  "other",
] as const;
export type Problem = (typeof PROBLEMS)[number];

const floor = z.int().min(LIMITS.lowestFloor).max(LIMITS.highestFloor);
const dimension = positiveNumber.max(LIMITS.dimensionCm);

export const vehicleCargo = z.object({
  type: z.literal("vehicle"),
  details: z.object({
    make: line(LIMITS.nameLength).min(1),
    model: line(LIMITS.nameLength).min(1),
    runs: z.boolean(),
    service: z.enum(VEHICLE_SERVICES),
  }),
});

export const moveCargo = z.object({
  type: z.literal("move"),
  details: z.object({
    rooms: z.int().min(1).max(LIMITS.rooms),
    pickupFloor: floor,
    pickupLift: z.boolean(),
    dropoffFloor: floor,
    dropoffLift: z.boolean(),
  }),
});

export const freightCargo = z.object({
  type: z.literal("freight"),
  details: z.object({
    weightKg: positiveNumber.max(LIMITS.weightKg),
    lengthCm: dimension,
    widthCm: dimension,
    heightCm: dimension,
    pallets: z.int().min(0).max(LIMITS.pallets),
  }),
});

export const assistanceCargo = z.object({
  type: z.literal("assistance"),
  details: z.object({
    problem: z.enum(PROBLEMS),
    road: line(LIMITS.nameLength).optional(),
    direction: line(LIMITS.nameLength).optional(),
    kilometre: z.number().min(0).max(LIMITS.roadKilometre).optional(),
  }),
});

/** What is to be moved or mended: a request's `type` with that type's own `details`. */
export const cargoSchema = z.discriminatedUnion("type", [
  vehicleCargo,
  moveCargo,
  freightCargo,
  assistanceCargo,
]);
export type Cargo = z.infer<typeof cargoSchema>;
export type DetailsOf<Type extends RequestType> = Extract<Cargo, { type: Type }>["details"];

/** What the Emergencies list holds. */
export function isEmergency(cargo: Cargo): boolean {
  return (
    cargo.type === "assistance" || (cargo.type === "vehicle" && cargo.details.service === "tow")
  );
}
