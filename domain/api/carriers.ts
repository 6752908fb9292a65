import { z } from "zod";

import { requestTypeSchema } from "../cargo";
import {
  carrierProfileSchema,
  companyInput,
  coverageChanges,
  dashboardCountsSchema,
  matchSchema,
} from "../carriers";
import { emptyVehicleChanges, emptyVehicleSchema, newEmptyVehicle } from "../empty-vehicles";
import { daySchema, idSchema, pageOf, pageQuery } from "../fields";
import { regionSchema } from "../regions";
import { requestSchema } from "../requests";
import type { EndpointTable } from "./endpoint";

/** The extra straight-line distance that a load adds to an empty vehicle's way. */
const detour = z.object({ detourKm: z.number() });

export const carrierEndpoints = {
  "POST /carriers/verify": {
    summary: "Check my company with the tax authority",
    body: companyInput,
    response: carrierProfileSchema,
  },
  "GET /carriers/me": { summary: "My carrier profile", response: carrierProfileSchema },
  "PATCH /carriers/me": {
    summary: "Change where and with what I work",
    body: coverageChanges,
    response: carrierProfileSchema,
  },
  "GET /carriers/me/counts": {
    summary: "The count of each dashboard section",
    response: dashboardCountsSchema,
  },
  "GET /carriers/:userId": {
    summary: "A carrier's public profile",
    response: carrierProfileSchema,
  },

  "GET /requests/for-you": {
    summary: "Open requests in my regions and on my routes, newest first",
    query: pageQuery.extend({ type: requestTypeSchema.optional() }),
    response: pageOf(requestSchema.and(z.object({ match: matchSchema }))),
  },
  "GET /requests/emergencies": {
    summary: "Open assistance and towing requests: my county first, then newest first",
    query: pageQuery,
    response: pageOf(requestSchema),
  },

  "GET /empty-vehicles": {
    summary: "Available trucks, soonest first; my own `carrierId` lists my expired ones too",
    query: pageQuery.extend({
      carrierId: idSchema.optional(),
      origin: regionSchema.optional(),
      destination: regionSchema.optional(),
      date: daySchema.optional(),
    }),
    response: pageOf(emptyVehicleSchema),
  },
  "POST /empty-vehicles": {
    summary: "Post an empty vehicle",
    body: newEmptyVehicle,
    response: emptyVehicleSchema,
  },
  "GET /empty-vehicles/:id": { summary: "An empty vehicle", response: emptyVehicleSchema },
  "PATCH /empty-vehicles/:id": {
    summary: "Edit my empty vehicle",
    body: emptyVehicleChanges,
    response: emptyVehicleSchema,
  },
  "DELETE /empty-vehicles/:id": { summary: "Delete my empty vehicle" },
  "GET /empty-vehicles/:id/loads": {
    summary: "Open requests along my vehicle's way and date, least detour first",
    query: pageQuery,
    response: pageOf(requestSchema.and(detour)),
  },
  "GET /requests/:id/trucks": {
    summary: "Empty vehicles passing by my open request, least detour first",
    query: pageQuery,
    response: pageOf(emptyVehicleSchema.extend({ ...detour.shape, invited: z.boolean() })),
  },
  "POST /empty-vehicles/:id/invite": {
    summary: "Invite a vehicle's carrier to offer on my request",
    body: z.object({ requestId: idSchema }),
  },
} as const satisfies EndpointTable;
