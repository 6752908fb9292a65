import { z } from "zod";

import { positiveNumber } from "./fields";
import { LIMITS } from "./limits";
import { because } from "./validation";

export const CURRENCIES = ["RON", "EUR"] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

export const moneySchema = z.object({ price: z.number(), currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

export function toMinorUnits(price: number): number {
  return Math.round(price * 100);
}

export function fromMinorUnits(minorUnits: number): number {
  return minorUnits / 100;
}

/** A total with VAT. */
export const priceSchema = positiveNumber
  .max(LIMITS.price)
  .refine((price) => fromMinorUnits(toMinorUnits(price)) === price, because("too_many_decimals"));

/** Roughly the same amount in the other currency, in whole units. */
export function inOtherCurrency({ price, currency }: Money, eurRonRate: number): Money {
  return currency === "EUR"
    ? { price: Math.round(price * eurRonRate), currency: "RON" }
    : { price: Math.round(price / eurRonRate), currency: "EUR" };
}
