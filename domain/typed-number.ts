// One mark between groups of exactly three digits; the decimal mark is then the other one.
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

function readUnsigned(text: string): number {
  const [, whole, , decimals = ""] = GROUPED.exec(text) ?? [];
  if (whole) return Number(`${whole.replace(/\D/g, "")}.${decimals}`);
  return UNGROUPED.test(text) ? Number(text.replace(",", ".")) : NaN;
}

/**
 * Reads a number in any European habit: "1.200,50", "1,200.50" and "1 200,5" are the same amount,
 * and "1.200" is twelve hundred. Gives null for anything else, rather than guess.
 */
export function readTypedNumber(text: string): number | null {
  const typed = text.normalize("NFKC").replace(/\s+/g, " ").trim();
  const isNegative = /^[-−]/.test(typed);
  const value = isNegative ? 0 - readUnsigned(typed.slice(1)) : readUnsigned(typed);
  return Number.isFinite(value) ? value : null;
}
