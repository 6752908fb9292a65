import type { CarrierRoute, Match, VehicleType } from "./carriers";
import { LIMITS } from "./limits";
import { straightLineKm, type Place, type Point } from "./places";
import { COUNTIES, COUNTY_CODES, type CountyCode, type RegionCode } from "./regions";

// A request matches a carrier when they share a key: a region (`RO-CJ`) or a route (`RO-CJ>DE`).

const TOWARDS = ">";

type Located = Pick<Place, "county" | "country">;

function regionsOf({ county, country }: Located): RegionCode[] {
  return county ? [county, country] : [country];
}

export function carrierKeys(coverage: { regions: RegionCode[]; routes: CarrierRoute[] }): string[] {
  return [...coverage.regions, ...coverage.routes.map(routeKey)];
}

export function routeKey({ from, to }: CarrierRoute): string {
  return from + TOWARDS + to;
}

/** At most six: the pickup's county and country, each alone and towards each of the drop-off's. */
export function requestKeys(request: { pickup: Located; dropoff: Located | null }): string[] {
  const destinations = request.dropoff ? regionsOf(request.dropoff) : [];
  return regionsOf(request.pickup).flatMap((from) => [
    from,
    ...destinations.map((to) => routeKey({ from, to })),
  ]);
}

export function matchOf(key: string): Match {
  const [from, to = null] = key.split(TOWARDS) as [RegionCode, RegionCode?];
  return { from, to };
}

export const TOWING_VEHICLES: VehicleType[] = ["tow_truck", "car_transporter"];

/** Where help is sought next for a breakdown that has had no offer. */
export function countiesAround(pin: Point): CountyCode[] {
  return COUNTY_CODES.filter(
    (county) => straightLineKm(pin, COUNTIES[county].centre) <= LIMITS.widerAlertKm,
  );
}

/**
 * Why a carrier is told of a request. `emergency` goes to the towing carriers of its county, and
 * `wider_emergency` to those of the counties around it.
 */
export type AlertReason = "match" | "emergency" | "wider_emergency" | "return_load" | "invited";
