import type { Feature } from "../feature";
import { accounts } from "./accounts/feature";
import { auth } from "./auth/feature";
import { carriers } from "./carriers/feature";
import { chat } from "./chat/feature";
import { emptyVehicles } from "./empty-vehicles/feature";
import { feeds } from "./feeds/feature";
import { health } from "./health/feature";
import { media } from "./media/feature";
import { notifications } from "./notifications/feature";
import { offers } from "./offers/feature";
import { pages } from "./pages/feature";
import { passkeys } from "./passkeys/feature";
import { places } from "./places/feature";
import { requests } from "./requests/feature";
import { reviews } from "./reviews/feature";
import { safety } from "./safety/feature";
import { trips } from "./trips/feature";

/** Listeners to one event run in this order: trips end before their offers and requests do. */
export const features: Feature[] = [
  health,
  auth,
  accounts,
  trips,
  offers,
  requests,
  reviews,
  places,
  pages,
  carriers,
  feeds,
  emptyVehicles,
  passkeys,
  chat,
  safety,
  media,
  notifications,
];
