import { line } from "./fields";
import { because } from "./validation";

const WEIGHTS = [7, 5, 3, 2, 1, 7, 5, 3, 2];

/** The digits of a Romanian tax ID (CUI) as people type it, if its check digit holds. */
export function readTaxId(typed: string): string | undefined {
  const digits = typed.replace(/[\s.-]/g, "").replace(/^(ro)?0*/i, "");
  if (!/^\d{2,10}$/.test(digits)) return undefined;
  const padded = digits.padStart(10, "0");
  const sum = WEIGHTS.reduce((total, weight, place) => total + weight * Number(padded[place]), 0);
  return ((sum * 10) % 11) % 10 === Number(padded[9]) ? digits : undefined;
}

export const taxIdSchema = line(30)
  .min(1)
  .refine((typed) => readTaxId(typed) !== undefined, because("invalid_tax_id"))
  .overwrite((typed) => readTaxId(typed) ?? typed);
