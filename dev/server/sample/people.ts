import type { CarrierRoute, CoverageChanges } from "@incotro/domain/carriers";
import type { CountyCode } from "@incotro/domain/regions";

import { UNANSWERED_TAX_ID } from "./companies";

export interface SamplePerson {
  displayName: string;
  email: string;
  county: CountyCode;
  /** What there is to see in this account. The dev page lists those who have one. */
  story?: string;
  firm?: CoverageChanges & { taxId: string; companyName: string };
}

function bothWays(from: CarrierRoute["from"], to: CarrierRoute["to"]): CarrierRoute[] {
  return [
    { from, to },
    { from: to, to: from },
  ];
}

export const PEOPLE = {
  ioana: {
    displayName: "Ioana Mureșan",
    email: "ioana@example.com",
    county: "RO-CJ",
    story: "Offers to compare, a move on its way, and a delivery to review.",
  },
  andrei: {
    displayName: "Andrei Rusu",
    email: "andrei@example.com",
    county: "RO-SV",
    story: "A car to bring from Stuttgart, with offers in EUR and RON.",
  },
  elena: {
    displayName: "Elena Dumitrescu",
    email: "elena@example.com",
    county: "RO-B",
    story: "A move edited after two offers, and a carrier who never came.",
  },
  radu: {
    displayName: "Radu Ciobanu",
    email: "radu@example.com",
    county: "RO-IS",
    story: "Stranded outside Iași with a flat tyre.",
  },
  maria: { displayName: "Maria Lupu", email: "maria@example.com", county: "RO-CJ" },
  tudor: { displayName: "Tudor Oprea", email: "tudor@example.com", county: "RO-SB" },

  mihai: {
    displayName: "Mihai Pop",
    email: "mihai@example.com",
    county: "RO-CJ",
    story: "Someș Cargo, Cluj: new loads, a counter to answer, trips under way.",
    firm: {
      taxId: "99001374",
      companyName: "Someș Cargo",
      regions: ["RO-CJ", "RO-SB", "RO-MS", "RO-BH"],
      routes: [...bothWays("RO-CJ", "RO-B"), ...bothWays("RO", "DE")],
      vehicleTypes: ["van", "box_truck", "curtainsider", "flatbed"],
    },
  },
  vasile: {
    displayName: "Vasile Ungureanu",
    email: "vasile@example.com",
    county: "RO-IS",
    story: "Tractări Copou, Iași: emergencies, his own county first.",
    firm: {
      taxId: "99001749",
      companyName: "Tractări Copou",
      regions: ["RO-IS", "RO-VS", "RO-NT"],
      vehicleTypes: ["tow_truck", "flatbed"],
    },
  },
  costel: {
    displayName: "Costel Amariei",
    email: "costel@example.com",
    county: "RO-NT",
    story: "Dor de Casă Expres: an empty van in Milan, and loads for the way home.",
    firm: {
      taxId: "99002850",
      companyName: "Dor de Casă Expres",
      regions: ["RO-NT", "RO-B"],
      routes: bothWays("IT", "RO"),
      vehicleTypes: ["van"],
    },
  },
  florin: {
    displayName: "Florin Hrițcu",
    email: "florin@example.com",
    county: "RO-SV",
    firm: {
      taxId: "99002116",
      companyName: "Bucovina Auto Trans",
      regions: ["RO-SV"],
      routes: bothWays("DE", "RO"),
      vehicleTypes: ["car_transporter", "tow_truck"],
    },
  },
  cristina: {
    displayName: "Cristina Stoica",
    email: "cristina@example.com",
    county: "RO-B",
    firm: {
      taxId: "99002485",
      companyName: "Mutări cu Grijă",
      regions: ["RO-B", "RO-IF"],
      routes: bothWays("RO-B", "RO-CJ"),
      vehicleTypes: ["van", "box_truck"],
    },
  },
  levente: {
    displayName: "Levente Szabó",
    email: "levente@example.com",
    county: "RO-MS",
    firm: {
      taxId: "99003227",
      companyName: "Szabó Levente PFA",
      regions: ["RO-MS", "RO-CJ"],
      vehicleTypes: ["van"],
    },
  },
  sorin: {
    displayName: "Sorin Neagu",
    email: "sorin@example.com",
    county: "RO-PH",
    story: "Still waiting for the tax registry, so he can only browse.",
    firm: {
      taxId: UNANSWERED_TAX_ID,
      companyName: "Prahova Marfă SRL",
      regions: ["RO"],
      vehicleTypes: ["semi_trailer"],
    },
  },
  dan: {
    displayName: "Dan Vlăsceanu",
    email: "dan@example.com",
    county: "RO-VL",
    story: "Rejected: his company has been struck off.",
    firm: {
      taxId: "99004702",
      companyName: "Olt Expediții SRL",
      regions: ["RO-VL"],
      vehicleTypes: ["refrigerated"],
    },
  },
} satisfies Record<string, SamplePerson>;

export type PersonName = keyof typeof PEOPLE;
