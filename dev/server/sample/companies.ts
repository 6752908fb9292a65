import type { RegisteredCompany } from "@incotro/backend/adapters/tax-registry";

/** The sample tax registry. The firms are invented, and their IDs lie above those issued so far. */
// prettier-ignore
export const COMPANIES: Record<string, RegisteredCompany> = {
  99001374: { name: "SOMEȘ CARGO SRL", county: "RO-CJ", registeredOn: "2012-04-17", ceased: null },
  99001749: { name: "TRACTĂRI COPOU SRL", county: "RO-IS", registeredOn: "2016-09-05", ceased: null },
  99002116: { name: "BUCOVINA AUTO TRANS SRL", county: "RO-SV", registeredOn: "2009-02-23", ceased: null },
  99002485: { name: "MUTĂRI CU GRIJĂ SRL", county: "RO-B", registeredOn: "2018-06-11", ceased: null },
  99002850: { name: "DOR DE CASĂ EXPRES SRL", county: "RO-NT", registeredOn: "2014-11-03", ceased: null },
  99003227: { name: "SZABÓ LEVENTE PERSOANĂ FIZICĂ AUTORIZATĂ", county: "RO-MS", registeredOn: "2023-03-20", ceased: null },

  99003596: { name: "CARPAȚI LOGISTIC SRL", county: "RO-BV", registeredOn: "2011-08-30", ceased: null },
  99003960: { name: "BEGA TRANS S.R.L.", county: "RO-TM", registeredOn: "2019-01-14", ceased: null },
  99004338: { name: "AUTO AJUTOR BAHLUI SRL", county: "RO-IS", registeredOn: "2021-05-26", ceased: null },
  99004702: { name: "OLT EXPEDIȚII SRL", county: "RO-VL", registeredOn: "2004-10-08", ceased: "struck_off" },
  99005074: { name: "DELTA CAMION SRL", county: "RO-TL", registeredOn: "2013-07-19", ceased: "suspended" },
  99005449: { name: "JIUL RAPID SRL", county: "RO-DJ", registeredOn: "2007-12-04", ceased: "in_liquidation" },
  99005813: { name: "CRIȘANA SPEDIȚIE SRL", county: "RO-BH", registeredOn: "2010-03-15", ceased: "inactive" },
};

/** The registry never answers for this one, so its check stays unavailable. */
export const UNANSWERED_TAX_ID = "99006185";
