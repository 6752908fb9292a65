import type { Place, Point } from "@incotro/domain/places";
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useFormat } from "@/hooks/use-format";
import { api } from "@/services/api";
import { errorCode } from "@/services/api-error";
import { coordinatesOf, type PickedPlace } from "@/utils/picked-place";

const TYPING_PAUSE_MS = 150;

const placeKeys = {
  search: (text: string) => ["places", "search", text],
  at: (point: Point | null) => ["places", "at", point?.lat, point?.lng],
};

export function usePlaceSearch(typed: string): UseQueryResult<Place[]> {
  const [q, setQ] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return useQuery({
    queryKey: placeKeys.search(q),
    queryFn: async ({ signal }) => (await api("GET /places", { query: { q } }, { signal })).items,
    enabled: q !== "",
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
  });
}

interface PlaceName {
  /** The coordinates, until the server has named a pin. */
  name?: string;
  county: Place["county"];
  outsideEurope: boolean;
}

export function usePlaceName(place: PickedPlace | null): PlaceName {
  const format = useFormat();
  const pin = place && !place.label ? { lat: place.lat, lng: place.lng } : null;
  const { data, error } = useQuery({
    queryKey: placeKeys.at(pin),
    queryFn: pin
      ? ({ signal }) => api("GET /places/reverse", { query: pin }, { signal })
      : skipToken,
    staleTime: Infinity,
  });
  if (!place) return { county: null, outsideEurope: false };

  const { label, country, county = null } = { ...data, ...place };
  return {
    name: label && country ? format.place({ label, county, country }) : coordinatesOf(place),
    county,
    outsideEurope: error !== null && errorCode(error) === "invalid",
  };
}
