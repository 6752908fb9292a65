import { expect, test } from "vitest";

import { isSameCompanyName } from "./company-name";

test.each([
  ["trans rapid srl", "TRANS RAPID S.R.L."],
  ["S.C. Trans Rapid S.R.L.", "TRANS RAPID SRL"],
  ["S.C.Trans-Rapid", "TRANS RAPID SRL"],
  ["TransRapid", "TRANS RAPID S.R.L.-D."],
  ["Stefan & Fiii", "ŞTEFAN ŞI FIII SRL"],
  ["M și M Logistic", "M&M LOGISTIC S.A."],
  ["PFA Țăranu Ion", "ŢĂRANU ION PERSOANĂ FIZICĂ AUTORIZATĂ"],
  ["Ion Popescu P.F.A.", "POPESCU V. ION PERSOANĂ FIZICĂ AUTORIZATĂ"],
  ["Pop Maria II", "POP MARIA ÎNTREPRINDERE INDIVIDUALĂ"],
  ["SAM Trans", "S.A.M. TRANS SRL"],
])("%s is %s", (typed, registered) => {
  expect(isSameCompanyName(typed, registered)).toBe(true);
});

test.each([
  ["Trans", "TRANS RAPID SRL"],
  ["Trans Rapid Vest", "TRANS RAPID SRL"],
  ["Rapid Trans SRL", "TRANS RAPID SRL"],
  ["S.C. S.R.L.", "TRANS RAPID SRL"],
  ["...", "TRANS RAPID SRL"],
  ["Popescu PFA", "POPESCU ION PERSOANĂ FIZICĂ AUTORIZATĂ"],
])("%s is not %s", (typed, registered) => {
  expect(isSameCompanyName(typed, registered)).toBe(false);
});
