import { z } from "zod";

import { line, pageOf } from "../fields";
import { LIMITS } from "../limits";
import { placeSchema, pointSchema } from "../places";
import type { EndpointTable } from "./endpoint";

export const placeAndMediaEndpoints = {
  "GET /places": {
    summary: "Search the bundled localities",
    access: "public",
    query: z.object({ q: line(LIMITS.searchLength) }),
    response: pageOf(placeSchema),
  },
  "GET /places/reverse": {
    summary: "The locality, county and country of a pin",
    access: "public",
    query: z.object({
      lat: z.coerce.number<number>().pipe(pointSchema.shape.lat),
      lng: z.coerce.number<number>().pipe(pointSchema.shape.lng),
    }),
    response: placeSchema,
  },
  "POST /media": {
    summary: "Upload a JPEG, PNG or WebP photo",
    multipart: true,
    response: z.object({ url: z.string() }),
  },
} as const satisfies EndpointTable;
