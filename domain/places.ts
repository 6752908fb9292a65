import { z } from "zod";

import { line } from "./fields";
import { LIMITS } from "./limits";
import { countrySchema, countySchema } from "./regions";

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** What a client sends. The server names the place; `county` corrects its guess. */
export const placeInput = pointSchema.extend({
  county: countySchema.nullish(),
  address: line(LIMITS.addressLength).nullish(),
});
export type PlaceInput = z.infer<typeof placeInput>;

export const placeSchema = pointSchema.extend({
  label: z.string(),
  county: countySchema.nullable(),
  country: countrySchema,
  address: z.string().optional(),
  /** The town was picked by search, so only `address` says where in it to go. */
  pinIsTownCentre: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;

export function straightLineKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance that a request shows and its estimate uses, to a tenth of a kilometre. */
export function routeKm(from: Point, to: Point): number {
  return Math.round(straightLineKm(from, to) * 10) / 10;
}

/** The locality, and a point good to about a kilometre. */
export function approximate({ lat, lng, label, county, country }: Place): Place {
  return {
    lat: Math.round(lat * 100) / 100,
    lng: Math.round(lng * 100) / 100,
    label,
    county,
    country,
  };
}
