import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Maps, PinMapProps, RoutePreviewProps } from "@/services/maps";
import type { OutlineMap } from "./outline-map";
import "./outline-map.css";

/** Fetches Leaflet and the outlines only once a map is shown, and again if that failed offline. */
function useOutlineMap(
  frame: RefObject<HTMLDivElement | null>,
  interactive: boolean,
): OutlineMap | undefined {
  const isOnline = useIsOnline();
  const [map, setMap] = useState<OutlineMap>();

  useEffect(() => {
    if (map) return;
    let wanted = true;
    import("./outline-map").then(
      ({ createOutlineMap }) => {
        if (wanted && frame.current) setMap(createOutlineMap(frame.current, interactive));
      },
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [map, frame, interactive, isOnline]);

  useEffect(() => map?.remove, [map]);
  return map;
}

function PinMap({ view, onSettle }: PinMapProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const map = useOutlineMap(frame, true);
  const settle = useEffectEvent(onSettle);
  useEffect(() => map?.onSettle((centre) => settle(centre)), [map]);
  useEffect(() => map?.goTo(view), [map, view]);
  return <div ref={frame} className="outline-map" />;
}

function RoutePreview({ from, to }: RoutePreviewProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const map = useOutlineMap(frame, false);
  useEffect(() => map?.showRoute({ from, to }), [map, from, to]);
  return <div ref={frame} className="outline-map" />;
}

export const browserMaps: Maps = { PinMap, RoutePreview };
