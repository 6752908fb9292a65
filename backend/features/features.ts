import type { Feature } from "../feature";
import { accounts } from "./accounts/feature";
import { auth } from "./auth/feature";
import { carriers } from "./carriers/feature";
import { health } from "./health/feature";

/** Listeners to one event run in this order. */
// prettier-ignore
export const features: Feature[] = [
  health,
  auth,
  accounts,
  carriers,
];
