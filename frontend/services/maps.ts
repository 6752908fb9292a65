import type { Point } from "@incotro/domain/places";
import type { ComponentType } from "react";

export interface PinMapProps {
  /** Where the map opens. It goes there again whenever this changes. */
  view: { centre: Point; zoom: number };
  /** The map came to rest with this point at its centre, where the caller draws the pin. */
  onSettle: (centre: Point) => void;
}

export interface RoutePreviewProps {
  from: Point;
  to?: Point | null;
}

/** Each map fills its parent. */
export interface Maps {
  PinMap: ComponentType<PinMapProps>;
  RoutePreview: ComponentType<RoutePreviewProps>;
}
