/*
 * Digits are claimed in order of certainty, on a scratch copy of the text that keeps its length:
 *   1. figures that no phone number resembles (dates, times, coordinates, sizes, an IBAN) stay;
 *   2. whatever is dialled or grouped like a phone number is hidden;
 *   3. everyday figures (amounts, years, decimals) stay;
 *   4. any nine digits still standing together are hidden, because in doubt we hide.
 * Every pattern gives up within a bounded distance, so the time is linear in the text.
 */

export const HIDDEN_NUMBER = "•••";

const KEPT = "\uE000";
const HIDDEN = "\uE001";
const HIDDEN_STRETCH = new RegExp(`${HIDDEN}+`, "g");
const SCRATCH_MARK = new RegExp(`[${KEPT}${HIDDEN}]`, "g");

const raw = String.raw;

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(patterns.join("|"), "gi");
}

const LETTERS = raw`a-z\u00C0-\u024F\u0370-\u052F${KEPT}${HIDDEN}`;
const WORD_END = `(?![${LETTERS}])`;
const MARK = raw`[^\d${LETTERS}]`;
const STARTS = raw`(?<!\d[.,:/]?)`;
const ENDS = raw`(?![.,:/]?\d)`;
const STARTS_ALONE = raw`(?<!\d[ .,)]?|\d ?[/*-] ?|\+)`;

const DAY = raw`(?:[12]\d|3[01]|0?[1-9])`;
const MONTH = "(?:1[0-2]|0?[1-9])";
const YEAR = raw`(?:19[5-9]\d|20[0-4]\d)`;
const HOUR = raw`(?:[01]?\d|2[0-4])`;
const ROUND_TIME = raw`(?:${HOUR}\.|[01]\d|2[0-4])[0-5][05]`;
const MEASURE = `(?:[cm]m|kg)${WORD_END}`;
const UNIT = `(?:(?:lei|ron|euro?|km|m[23c]?|t|tone|cmc?|cc|mm|kg)${WORD_END}|[€%])`;
const AMOUNT = raw`(?:[1-9]\d{0,2}(?:[ .,]\d{3}){1,2}|[1-9]\d{0,6})(?:[.,]\d\d?)?`;
const SIDE = raw`[1-9]\d{0,3}`;
const ROUND_SIDE = raw`[1-9]\d{0,2}[05]`;

const CERTAIN_FIGURE = anyOf(
  raw`${STARTS}(?<!\d{3}-)${DAY}-${MONTH}-${YEAR}${ENDS}`,
  raw`${STARTS}${DAY}[./]${MONTH}[./]${YEAR}${ENDS}`,
  raw`${STARTS}${YEAR}[./-]${MONTH}[./-]${DAY}${ENDS}`,
  // Short dates, unless they follow a dialling prefix as in "0744 12.03.25".
  raw`${STARTS}(?<!\b(?:0\d{3}|7[2-9]\d) )${DAY}(?:[./]${MONTH}[./][23]\d|\.0[1-9]|\.1[0-2])${ENDS}`,
  raw`${STARTS}${HOUR}:[0-5]\d${ENDS}`,
  raw`${STARTS_ALONE}${ROUND_TIME} ?[-–] ?${ROUND_TIME}(?![ .-]?\d)`,
  raw`${STARTS}[3-7]\d\.\d{3,15}\D{1,8}\d\d?\.\d{3,15}${ENDS}`,
  raw`${STARTS_ALONE}${SIDE}(?:${MARK}{1,3}${SIDE}){2} ?${MEASURE}`,
  raw`${STARTS_ALONE}${ROUND_SIDE}(?:(?: ?[/*-] ?|, )${ROUND_SIDE}){2}(?![./*-]?\d)`,
  raw`\b[a-z]{2}\d\d ?[a-z\d]{4}(?: ?(?=[a-z]{0,3}\d)[a-z\d]{4}| ?(?:ron|eur)[a-z]){3,6}(?: ?\d{1,3})?\b`,
  // The trade register's number.
  raw`\b[jf]${YEAR}\d{9}\b`,
);

const NEXT_DIGIT = raw`(?:(?:[^\d+=${LETTERS}]{0,5}|x)\d)`;

const PHONE_SHAPE = anyOf(
  raw`${STARTS}\(?(?:\+ ?|00 ?)[1-9]${NEXT_DIGIT}{8,12}(?!\d)`,
  // German mobile numbers are the longest that start with a single zero.
  raw`${STARTS}\(?01[5-7]${NEXT_DIGIT}{8,9}(?!\d)`,
  raw`${STARTS}\(?0 ?[1-9]${NEXT_DIGIT}{7}(?:\d{1,6}|${MARK}{1,3}\d(?!\d))?`,
  // Mobile numbers without a zero: nine or ten digits, and eight in the smaller countries.
  raw`${STARTS}[3-9]\d\d(${MARK}{1,3})(?:\d{3}\1\d{3,4}|\d\d\1\d\d\1\d{2,3})(?!\d|\1?000)`,
  raw`${STARTS}7\d\d${MARK}\d{6}(?!\d)`,
  raw`${STARTS_ALONE}\b(?:[2-9]\d(?: \d\d){3}|[49]\d\d \d\d \d{3}|[6-9]\d ?\d{3} ?(?!000)\d{3})(?![ .-]?\d)`,
);

const EVERYDAY_FIGURE = anyOf(
  raw`${STARTS}(?:${AMOUNT} ?[-–/] ?)?${AMOUNT} ?${UNIT}`,
  raw`${STARTS}[1-9]\d{0,2}(?:[ .,]\d00|[.,]\d\d0){1,2}${ENDS}`,
  raw`${STARTS}[1-9]\d{1,3}[05]0${ENDS}`,
  raw`${STARTS}\d\d?[.,/]\d\d?${ENDS}`,
  raw`(?<!\d)${YEAR}${ENDS}`,
);

const DIGIT_WORD =
  "zero|unu|doi|trei|patru|cinci|[sșş]ase|[sșş]apte|opt|nou[aă]|one|two|three|four|five|six|seven|eight|nine";

const LONG_RUN = anyOf(
  raw`\+?\d(?:(?![,;.] )${MARK}{0,3}\d){8,}`,
  // A Romanian mobile number with words between its parts, or spelled out.
  raw`\b07[2-9]\d(?:[^\d${KEPT}]{1,12}\d{3}){2}(?!\d)`,
  raw`zero(?:${MARK}{0,3}(?:\d|${DIGIT_WORD})){8,}`,
);

const STEPS = [
  [CERTAIN_FIGURE, KEPT],
  [PHONE_SHAPE, HIDDEN],
  [EVERYDAY_FIGURE, KEPT],
  [LONG_RUN, HIDDEN],
] as const;

// Arabic, circled, full-width and (as a surrogate pair) mathematical digits.
const UNUSUAL_DIGITS = raw`[\u0660-\u0669\u06F0-\u06F9\u2460-\u2468\u24EA\uFF10-\uFF19]|\uD835[\uDFCE-\uDFFF]`;
const UNUSUAL_DIGIT = anyOf(UNUSUAL_DIGITS);
const LETTER_FOR_ZERO = anyOf(raw`(?<![a-z])o(?=\d)`, raw`(?<=\d)o(?![a-np-z])`);
const WORTH_READING = new RegExp(raw`\d(?:\D{0,5}\d){6}|07\d\d|zero|${UNUSUAL_DIGITS}`, "i");

function plainDigit(digit: string): string {
  // In Latin and Arabic script alike, a digit's value is the last four bits of its code.
  return String(digit.normalize("NFKC").charCodeAt(0) % 16).padStart(digit.length);
}

/** The text with each phone number replaced by dots. Prices, dates and dimensions stay. */
export function hidePhoneNumbers(text: string): string {
  if (!WORTH_READING.test(text)) return text;

  let scratch = text
    .replace(SCRATCH_MARK, " ")
    .replace(UNUSUAL_DIGIT, plainDigit)
    .replace(LETTER_FOR_ZERO, "0");
  for (const [pattern, mark] of STEPS) {
    scratch = scratch.replace(pattern, (claimed) => mark.repeat(claimed.length));
  }

  let shown = "";
  let position = 0;
  for (const stretch of scratch.matchAll(HIDDEN_STRETCH)) {
    shown += text.slice(position, stretch.index) + HIDDEN_NUMBER;
    position = stretch.index + stretch[0].length;
  }
  return shown + text.slice(position);
}

export function hasPhoneNumber(text: string): boolean {
  return hidePhoneNumbers(text) !== text;
}
