import type { Feature } from "../../feature";
import { resolvePlace } from "./resolve-place";
import { searchPlaces } from "./search";

export const places: Feature = {
  routes: {
    "GET /places": (_ctx, { query }) => ({ items: searchPlaces(query.q), nextCursor: null }),
    "GET /places/reverse": (_ctx, { query }) => resolvePlace(query, "lat").place,
  },
};
