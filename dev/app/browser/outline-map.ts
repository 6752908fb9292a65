import { straightLineKm, type Point } from "@incotro/domain/places";
import * as L from "leaflet";
import type { PinMapProps, RoutePreviewProps } from "@/services/maps";
import mapData from "./map-data.json";

type Town = [label: string, lat: number, lng: number, population: number];

const { countries, counties, towns } = mapData as unknown as {
  countries: L.LatLngTuple[][];
  counties: L.LatLngTuple[][];
  towns: Town[];
};

const LETTER_WIDTH = 6.5;
const TOWN_RADIUS_KM = 3;
const LINE_HEIGHT = 14;
const ROOM_AROUND_LABEL = 12;
/** Any closer, and there is nothing in the bundled data to see. */
const CLOSEST_USEFUL_ZOOM = 10;

export interface OutlineMap {
  goTo: (view: PinMapProps["view"]) => void;
  onSettle: (listener: (centre: Point) => void) => void;
  showRoute: (route: RoutePreviewProps) => void;
  remove: () => void;
}

/** Drawn from an attribute, so that a town's name on the map is no part of the page's text. */
function mark(at: L.LatLngExpression, className: string, label = ""): L.Marker {
  const html = document.createElement("span");
  html.dataset.label = label;
  html.ariaHidden = "true";
  const icon = L.divIcon({ html, className, iconSize: [0, 0] });
  return L.marker(at, {
    icon,
    interactive: false,
    keyboard: false,
  });
}

function townUnder(end: Point): string | undefined {
  return towns.find(([, lat, lng]) => straightLineKm({ lat, lng }, end) < TOWN_RADIUS_KM)?.[0];
}

/** The largest towns in view whose names have room. */
function townMarks(map: L.Map, ends: Point[]): L.Marker[] {
  const inView = map.getBounds();
  const size = map.getSize();
  const taken = ends.map((end) => {
    const dot = map.latLngToContainerPoint(end);
    return L.bounds(dot.subtract([32, 24]), dot.add([32, 4]));
  });
  return towns.flatMap(([label, lat, lng]) => {
    if (!inView.contains([lat, lng])) return [];
    const dot = map.latLngToContainerPoint([lat, lng]);
    const nameEnd = dot.add([(label.length + 2) * LETTER_WIDTH, 0]);
    const isCutOff = nameEnd.x > size.x || dot.y < LINE_HEIGHT || dot.y > size.y - LINE_HEIGHT;
    const margin = L.point(ROOM_AROUND_LABEL, ROOM_AROUND_LABEL);
    const room = L.bounds(dot.subtract(margin), nameEnd.add(margin));
    if (isCutOff || taken.some((other) => other.intersects(room))) return [];
    taken.push(room);
    return mark([lat, lng], "town", label);
  });
}

/** A map of borders and towns that needs no tile service. */
export function createOutlineMap(frame: HTMLElement, interactive: boolean): OutlineMap {
  const map = L.map(frame, {
    attributionControl: false,
    zoomControl: interactive,
    keyboard: interactive,
    minZoom: 2,
    maxZoom: 14,
    zoomSnap: 0.25,
    zoomAnimation: false,
    renderer: L.svg({ padding: 1 }),
  });
  for (const [className, rings] of Object.entries({ land: countries, county: counties })) {
    const shapes = rings.map((ring) => [ring]);
    L.polygon(shapes, { className, fillRule: "nonzero", interactive: false }).addTo(map);
  }

  const names = L.layerGroup().addTo(map);
  const route = L.layerGroup().addTo(map);
  let ends: Point[] = [];
  map.on("click", ({ latlng }) => map.panTo(latlng));
  map.on("moveend", () => {
    names.clearLayers();
    townMarks(map, ends).forEach((town) => names.addLayer(town));
  });

  function frameRoute(): void {
    if (ends.length === 0) return;
    map.fitBounds(L.latLngBounds(ends), {
      padding: [56, 36],
      maxZoom: CLOSEST_USEFUL_ZOOM - 1,
      animate: false,
    });
  }
  map.on("resize", frameRoute);

  return {
    goTo: ({ centre, zoom }) => void map.setView(centre, Math.min(zoom, CLOSEST_USEFUL_ZOOM)),
    onSettle(listener) {
      map.on("moveend", () => {
        const { lat, lng } = map.getCenter().wrap();
        listener({ lat, lng });
      });
    },
    showRoute({ from, to }) {
      ends = to ? [from, to] : [from];
      route.clearLayers();
      frameRoute();
      route.addLayer(L.polyline(ends, { className: "route", interactive: false }));
      for (const end of ends) {
        route.addLayer(mark(end, end === ends.at(-1) ? "end" : "end start", townUnder(end)));
      }
    },
    remove: () => void map.remove(),
  };
}
