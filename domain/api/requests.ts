import { z } from "zod";

import { pageOf, pageQuery, text } from "../fields";
import { LIMITS } from "../limits";
import { newRequest, requestChanges, requestSchema } from "../requests";
import type { EndpointTable } from "./endpoint";

export const requestEndpoints = {
  "POST /requests": { summary: "Publish a request", body: newRequest, response: requestSchema },
  "GET /requests": {
    summary: "My requests: the unfinished ones first, each part newest first",
    query: pageQuery,
    response: pageOf(requestSchema),
  },
  "GET /requests/:id": {
    summary: "A request, as much of it as I may see",
    response: requestSchema,
  },
  "PATCH /requests/:id": {
    summary: "Edit my open request",
    body: requestChanges,
    response: requestSchema,
  },
  "POST /requests/:id/cancel": {
    summary: "Cancel my open or accepted request, and its trip",
    body: z.object({ reason: text(LIMITS.noteLength).default("") }),
    response: requestSchema,
  },
} as const satisfies EndpointTable;
