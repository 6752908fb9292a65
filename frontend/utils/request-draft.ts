import type { DetailsOf, Problem, RequestType } from "@incotro/domain/cargo";
import type { PlaceInput } from "@incotro/domain/places";
import { windowErrors } from "@incotro/domain/request-rules";
import {
  requestContent,
  type RequestContent,
  type TransportRequest,
} from "@incotro/domain/requests";
import { readTypedNumber } from "@incotro/domain/typed-number";
import { check, type Checked, type FieldErrors } from "@incotro/domain/validation";
import uuid from "react-native-uuid";
import type { OutboxBodies, OutboxPhoto } from "@/store/outbox";
import type { PickedPlace } from "./picked-place";

const TYPED_NUMBERS = [
  "weightKg",
  "lengthCm",
  "widthCm",
  "heightCm",
  "pallets",
  "kilometre",
] as const;
export type TypedNumber = (typeof TYPED_NUMBERS)[number];
export type TypedWords = "make" | "model" | "road" | "direction";

/** Every type's fields side by side, so that changing the type loses nothing. */
export type DraftDetails = DetailsOf<"vehicle"> &
  DetailsOf<"move"> &
  Record<TypedNumber | TypedWords, string> & { problem: Problem | null };

/** A request as far as it is written, with its numbers as they were typed. */
export interface RequestDraft {
  id: string;
  type: RequestType | null;
  details: DraftDetails;
  pickup: PickedPlace | null;
  dropoff: PickedPlace | null;
  dateFrom: string | null;
  dateTo: string | null;
  photos: OutboxPhoto[];
  description: string;
  emptyVehicleId?: string;
  step: DraftStep;
}

export const DRAFT_STEPS = ["what", "where", "details"] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

const BLANK: Omit<RequestDraft, "id"> = {
  type: null,
  details: {
    make: "",
    model: "",
    runs: true,
    service: "transport",
    rooms: 2,
    pickupFloor: 0,
    pickupLift: false,
    dropoffFloor: 0,
    dropoffLift: false,
    weightKg: "",
    lengthCm: "",
    widthCm: "",
    heightCm: "",
    pallets: "0",
    problem: null,
    road: "",
    direction: "",
    kilometre: "",
  },
  pickup: null,
  dropoff: null,
  dateFrom: null,
  dateTo: null,
  photos: [],
  description: "",
  step: "what",
};

export function newDraft(start: Partial<RequestDraft> = {}): RequestDraft {
  return { ...BLANK, ...start, id: uuid.v4() };
}

/** A type alone is nothing to come back to. */
export function isBlank({ id, ...draft }: RequestDraft): boolean {
  return JSON.stringify({ ...draft, type: null }) === JSON.stringify(BLANK);
}

function toPicked(place: PlaceInput | null | undefined): PickedPlace | null {
  return place ? { ...place, address: place.address ?? undefined } : null;
}

/** "1.125" would be read back as a thousand and more, so it gains a zero. */
function toTyped(value: number): string {
  return String(value).replace(/\.\d{3}$/, "$&0");
}

/** Turns a published or queued request back into something that the forms can edit. */
export function draftOf(
  request: TransportRequest | OutboxBodies["request"],
  photos: OutboxPhoto[],
): RequestDraft {
  const written: Record<string, unknown> = { ...request.details };
  for (const name of TYPED_NUMBERS) {
    written[name] =
      typeof written[name] === "number" ? toTyped(written[name]) : BLANK.details[name];
  }
  return {
    ...BLANK,
    id: request.id,
    type: request.type,
    details: { ...BLANK.details, ...written },
    pickup: toPicked(request.pickup),
    dropoff: toPicked(request.dropoff),
    ...("dateFrom" in request && { dateFrom: request.dateFrom, dateTo: request.dateTo }),
    ...("emptyVehicleId" in request && { emptyVehicleId: request.emptyVehicleId }),
    photos,
    description: request.description ?? "",
  };
}

export function readDetails(details: DraftDetails): Record<string, unknown> {
  // What is no number stays text, for the schema to call missing or wrong.
  const numbers = TYPED_NUMBERS.map((name) => [
    name,
    readTypedNumber(details[name]) ?? (details[name].trim() || undefined),
  ]);
  return { ...details, ...Object.fromEntries(numbers) };
}

/** Checks a draft by the server's own rules. `storedStart` is as in `windowErrors`. */
export function readDraft(
  draft: RequestDraft,
  today: string,
  storedStart?: string,
): Checked<RequestContent> {
  const { type, dateFrom, dateTo } = draft;
  if (!type) return { ok: false, fields: { type: "required" } };

  const isJourney = type !== "assistance";
  const checked = check(requestContent, {
    ...draft,
    details: readDetails(draft.details),
    dropoff: isJourney ? draft.dropoff : undefined,
    photos: [], // They get their addresses on the way out.
  });
  const dates =
    isJourney && dateFrom && dateTo ? windowErrors({ dateFrom, dateTo }, today, storedStart) : {};
  if (Object.keys(dates).length === 0) return checked;
  return { ok: false, fields: { ...dates, ...(!checked.ok && checked.fields) } };
}

function stepOf(field: string): DraftStep {
  if (/^(type|details)/.test(field)) return "what";
  return /^(pickup|dropoff|date)/.test(field) ? "where" : "details";
}

export function firstStepWith(errors: FieldErrors = {}): DraftStep | undefined {
  return DRAFT_STEPS.find((step) => Object.keys(errors).some((field) => stepOf(field) === step));
}
