import type { ErrorCode } from "./errors";
import { LIMITS } from "./limits";
import type { Side } from "./people";

export const OFFER_STATUSES = [
  "pending",
  "countered",
  "accepted",
  "declined",
  "withdrawn",
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/**
 * Where a live offer stands: the carrier's price is on the table, the customer's is, or the
 * request has changed and the carrier has yet to confirm.
 */
export const OFFER_STAGES = ["customer_turn", "carrier_turn", "awaiting_confirmation"] as const;
export type OfferStage = (typeof OFFER_STAGES)[number];

export type OfferAction = "accept" | "agree" | "counter" | "decline" | "withdraw";

export interface Negotiation {
  status: OfferStatus;
  stage: OfferStage;
  /** Counters so far, by either side. */
  rounds: number;
}

interface Move {
  by: Side;
  action: OfferAction;
  from: readonly OfferStage[];
  to: Partial<Pick<Negotiation, "status" | "stage">>;
}

/** The one table behind both the buttons and the server's refusals. */
// prettier-ignore
const MOVES: readonly Move[] = [
  { by: "customer", action: "accept",   from: ["customer_turn"],                         to: { status: "accepted" } },
  { by: "customer", action: "counter",  from: ["customer_turn", "carrier_turn"],         to: { status: "countered", stage: "carrier_turn" } },
  { by: "customer", action: "decline",  from: OFFER_STAGES,                              to: { status: "declined" } },
  { by: "carrier",  action: "agree",    from: ["carrier_turn", "awaiting_confirmation"], to: { stage: "customer_turn" } },
  { by: "carrier",  action: "counter",  from: OFFER_STAGES,                              to: { status: "countered", stage: "customer_turn" } },
  { by: "carrier",  action: "withdraw", from: OFFER_STAGES,                              to: { status: "withdrawn" } },
];

export function isLiveOffer(status: OfferStatus): boolean {
  return status === "pending" || status === "countered";
}

export function whoseTurn({ status, stage }: Negotiation): Side | null {
  if (!isLiveOffer(status)) return null;
  return stage === "customer_turn" ? "customer" : "carrier";
}

export type MoveOutcome = { next: Negotiation } | { refusal: ErrorCode };

export function tryMove(
  { status, stage, rounds }: Negotiation,
  by: Side,
  action: OfferAction,
): MoveOutcome {
  const move = MOVES.find((candidate) => candidate.by === by && candidate.action === action);
  if (!move) return { refusal: "forbidden" };
  if (!isLiveOffer(status)) return { refusal: "offer_closed" };
  if (!move.from.includes(stage)) return { refusal: "not_your_turn" };
  const roundsAfter = action === "counter" ? rounds + 1 : rounds;
  if (roundsAfter > LIMITS.counterRounds) return { refusal: "too_many_rounds" };
  return { next: { status, stage, ...move.to, rounds: roundsAfter } };
}

/** What a side may do now, main action first. */
export function allowedActions(offer: Negotiation, by: Side): OfferAction[] {
  return MOVES.filter((move) => move.by === by && "next" in tryMove(offer, by, move.action)).map(
    (move) => move.action,
  );
}
