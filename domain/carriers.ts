import { z } from "zod";

import { idSchema, instantSchema, line } from "./fields";
import { LIMITS } from "./limits";
import { countySchema, regionSchema } from "./regions";
import { REVIEW_ASPECTS } from "./reviews";
import { taxIdSchema } from "./tax-id";

export const VEHICLE_TYPES = [
  "van",
  "box_truck",
  "curtainsider",
  "refrigerated",
  "flatbed",
  "tow_truck",
  "car_transporter",
  "semi_trailer",
] as const;
export const vehicleTypeSchema = z.enum(VEHICLE_TYPES);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const VERIFICATIONS = ["pending", "verified", "rejected", "unavailable"] as const;
export type Verification = (typeof VERIFICATIONS)[number];

export const REJECTION_REASONS = [
  "not_found",
  "name_mismatch",
  "struck_off",
  "suspended",
  "dissolved",
  "in_liquidation",
  "inactive",
  "tax_id_taken",
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const routeSchema = z.object({ from: regionSchema, to: regionSchema });
export type CarrierRoute = z.infer<typeof routeSchema>;

export const companyInput = z.object({
  taxId: taxIdSchema,
  companyName: line(LIMITS.companyNameLength).min(1),
});
export type CompanyInput = z.infer<typeof companyInput>;

const coverage = z.object({
  county: countySchema.nullable(),
  regions: z.array(regionSchema).max(LIMITS.regions),
  routes: z.array(routeSchema).max(LIMITS.routes),
  vehicleTypes: z.array(vehicleTypeSchema).max(VEHICLE_TYPES.length),
});

export const coverageChanges = coverage.partial();
export type CoverageChanges = z.infer<typeof coverageChanges>;

export const carrierProfileSchema = coverage.extend({
  userId: idSchema,
  displayName: z.string().nullable(),
  taxId: z.string(),
  companyName: z.string(),
  verification: z.enum(VERIFICATIONS),
  /** Only its owner learns why a profile was rejected. */
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
  verifiedAt: instantSchema.nullable(),
  registeredOn: z.iso.date().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  ratingByAspect: z.record(z.enum(REVIEW_ASPECTS), z.number()),
  tripsCompleted: z.int(),
  tripsBackedOut: z.int(),
});
export type CarrierProfile = z.infer<typeof carrierProfileSchema>;

/** The two feeds' counts stop at `MOST_COUNTED`, shown as "99+". */
export const MOST_COUNTED = 100;

export const dashboardCountsSchema = z.object({
  forYou: z.int(),
  emergencies: z.int(),
  myOffers: z.int(),
  activeTrips: z.int(),
  emptyVehicles: z.int(),
  reviews: z.int(),
});
export type DashboardCounts = z.infer<typeof dashboardCountsSchema>;

/** Why a load is in For you: one of the carrier's routes or, where `to` is null, regions. */
export const matchSchema = routeSchema.extend({ to: regionSchema.nullable() });
export type Match = z.infer<typeof matchSchema>;
