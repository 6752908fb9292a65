import type { CarrierProfile, CarrierRoute } from "@incotro/domain/carriers";
import { routeText } from "@incotro/locales/formats";
import type { ScreenFormats } from "@/hooks/use-format";

export function hasCoverage({ regions, routes }: CarrierProfile): boolean {
  return regions.length + routes.length > 0;
}

function isSame(one: CarrierRoute, other: CarrierRoute): boolean {
  return one.from === other.from && one.to === other.to;
}

function reversed({ from, to }: CarrierRoute): CarrierRoute {
  return { from: to, to: from };
}

/** Routes are stored one way each. The form shows a route and its way back as one lane. */
export interface Lane extends CarrierRoute {
  andBack: boolean;
}

export function lanesOf(routes: CarrierRoute[]): Lane[] {
  return routes.flatMap((route, index) => {
    const back = routes.findIndex((other) => isSame(other, reversed(route)));
    return back !== -1 && back < index ? [] : { ...route, andBack: back > index };
  });
}

export function withoutLane(routes: CarrierRoute[], lane: CarrierRoute): CarrierRoute[] {
  return routes.filter((route) => !isSame(route, lane) && !isSame(route, reversed(lane)));
}

export function withLane(routes: CarrierRoute[], { andBack, ...route }: Lane): CarrierRoute[] {
  const all = [...routes, route, ...(andBack ? [reversed(route)] : [])];
  return all.filter((each, index) => all.findIndex((other) => isSame(each, other)) === index);
}

export function laneName({ from, to }: CarrierRoute, format: ScreenFormats): string {
  return routeText(format.region(from), format.region(to));
}
