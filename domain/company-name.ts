import { foldText } from "./fold-text";

/** An abbreviation as it folds with or without its dots: `srl` or `s r l`. */
function dotted(abbreviation: string): string {
  return [...abbreviation].join(" ?");
}

const SOLE_TRADER_FORMS = [
  "persoana fizica autorizata",
  "intreprinderea? (?:individuala|familiala)",
  ...["pfa", "ii", "if"].map(dotted),
].join("|");
const COMPANY_FORMS = [
  "societatea?(?: comerciala| cu raspundere limitata| pe actiuni)?",
  ...["srld", "srl", "snc", "scs", "sca", "sc", "sa", "ra"].map(dotted),
].join("|");

const SOLE_TRADER = new RegExp(`^(?:${SOLE_TRADER_FORMS}) | (?:${SOLE_TRADER_FORMS})$`);
const LEADING_FORM = new RegExp(`^(?:${SOLE_TRADER_FORMS}|${COMPANY_FORMS}) `);
const TRAILING_FORM = new RegExp(` (?:${SOLE_TRADER_FORMS}|${COMPANY_FORMS})$`);

function foldName(name: string): string {
  return foldText(name.replaceAll("&", " si "));
}

/** What looks like a legal form may belong to the name ("S.A.M. Trans"), so both readings count. */
function readingsOf(folded: string): string[] {
  return [folded, folded.replace(LEADING_FORM, "")]
    .flatMap((name) => [name, name.replace(TRAILING_FORM, "")])
    .map((name) => name.replaceAll(" ", ""));
}

/** The registry writes a person surname first, often with their father's initial. */
function personOf(folded: string): string {
  const words = folded.replace(LEADING_FORM, "").replace(TRAILING_FORM, "").split(" ");
  return words
    .filter((word) => word.length > 1)
    .sort()
    .join(" ");
}

/** Whether a name, as people type it, is the registered one. */
export function isSameCompanyName(typedName: string, registeredName: string): boolean {
  const typed = foldName(typedName);
  const registered = foldName(registeredName);
  const accepted = readingsOf(registered);
  return (
    readingsOf(typed).some((reading) => accepted.includes(reading)) ||
    (SOLE_TRADER.test(registered) && personOf(typed) === personOf(registered))
  );
}
