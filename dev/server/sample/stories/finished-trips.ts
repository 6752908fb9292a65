import type { NewOffer } from "@incotro/domain/offers";

import { PEOPLE, type PersonName } from "../people";
import type { Posting, Stage, Verdict } from "../stage";
import { TOWNS } from "../towns";
import { car, freight, move } from "./cargo";

interface FinishedTrip {
  daysAgo: number;
  between: [customer: PersonName, carrier: PersonName];
  posting: Posting;
  terms: Partial<NewOffer> & { price: number };
  verdict: Verdict;
  reply?: string;
}

const TRIPS: FinishedTrip[] = [
  {
    daysAgo: 74,
    between: ["tudor", "mihai"],
    posting: { ...freight(2400, 4), pickup: TOWNS.sibiu, dropoff: TOWNS.oradea },
    terms: { price: 1350 },
    verdict: [5, 5, 5, 5, "Au venit la ora stabilită, cu liză și chingi. Marfa a ajuns impecabil."],
  },
  {
    daysAgo: 61,
    between: ["andrei", "florin"],
    posting: { ...car("Škoda", "Octavia"), pickup: TOWNS.munich, dropoff: TOWNS.suceava },
    terms: { price: 590, currency: "EUR" },
    verdict: [5, 4, 5, 5, "O zi întârziere la Nădlac, dar am știut mereu unde e mașina."],
  },
  {
    daysAgo: 52,
    between: ["maria", "costel"],
    posting: { ...freight(140), pickup: TOWNS.turin, dropoff: TOWNS.piatraNeamt },
    terms: { price: 180, currency: "EUR" },
    verdict: [5, 5, 5, 5, "A dus coletele până în curtea părinților. Om de cuvânt."],
  },
  {
    daysAgo: 40,
    between: ["elena", "cristina"],
    posting: { ...move(1), pickup: TOWNS.bucharest, dropoff: TOWNS.constanta },
    terms: { price: 1100 },
    verdict: [5, 5, 5, 4, "Au împachetat tot, inclusiv vitrina mamei. Nicio zgârietură."],
  },
  {
    daysAgo: 33,
    between: ["maria", "mihai"],
    posting: { ...move(2), pickup: TOWNS.turda, dropoff: TOWNS.cluj },
    terms: { price: 650 },
    verdict: [4, 3, 5, 4, "Au întârziat o oră, în rest totul foarte bine."],
  },
  {
    daysAgo: 26,
    between: ["tudor", "cristina"],
    posting: { ...freight(320, 1), pickup: TOWNS.bucharest, dropoff: TOWNS.sibiu },
    terms: { price: 720 },
    verdict: [4, 4, 4, 3, "Preț corect. Au răspuns cam greu la mesaje."],
  },
  {
    daysAgo: 19,
    between: ["radu", "vasile"],
    posting: { ...car("Opel", "Astra", "tow"), pickup: TOWNS.pascani, dropoff: TOWNS.iasi },
    terms: { price: 420 },
    verdict: [5, 5, 5, 5, "Rapid și atent. A lăsat mașina chiar la ușa service-ului."],
  },
  {
    daysAgo: 11,
    between: ["ioana", "mihai"],
    posting: {
      ...freight(600, 2),
      pickup: TOWNS.cluj,
      dropoff: TOWNS.timisoara,
      pictures: ["onePallet"],
    },
    terms: { price: 890 },
    verdict: [5, 5, 5, 5, "Ceramică fragilă și nicio piesă spartă. Îi voi chema din nou."],
    reply: "Marfa era pregătită și bine ambalată. Mulțumim!",
  },
];

async function playTrip(
  stage: Stage,
  { daysAgo, between, posting, terms, verdict, reply = "" }: FinishedTrip,
): Promise<void> {
  const [customer, carrier] = [stage[between[0]], stage[between[1]]];
  await stage.ago({ days: daysAgo + 3 });
  const request = await customer.post({ ...posting, days: [2, 3] });
  const trip = await customer.accept(await carrier.offer(request, terms.price, terms));
  const hoursBeforeDelivery = [
    ["departed", 24],
    ["loaded", 22.7],
    ["on_the_way", 22.4],
    ["delivered", 0],
  ] as const;
  for (const [status, hours] of hoursBeforeDelivery) {
    await stage.ago({ days: daysAgo, hours });
    await carrier.step(trip, status);
  }
  await customer.review(trip, verdict);
  await carrier.review(trip, [5, 5, 5, 5, reply]);
}

/** The past that gives everyone a rating, and Ioana an expired and a cancelled request. */
export async function playFinishedTrips(stage: Stage): Promise<void> {
  const { ago, ioana } = stage;
  for (const trip of TRIPS) await playTrip(stage, trip);

  await ago({ days: 10 });
  await ioana.post({
    ...freight(35),
    pickup: TOWNS.cluj,
    dropoff: TOWNS.berlin,
    description: "O ladă cu mostre pentru un târg de design.",
  });
  const unwanted = await ioana.post({
    ...move(1),
    pickup: TOWNS.floresti,
    dropoff: TOWNS.albaIulia,
  });
  await ioana.call("POST /requests/:id/cancel", {
    params: unwanted,
    body: { reason: "Am amânat mutarea." },
  });

  await ago({ days: 6 });
  for (const name of Object.keys(PEOPLE) as PersonName[])
    await stage[name].call("POST /notifications/read");
}
