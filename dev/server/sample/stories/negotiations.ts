import type { Stage } from "../stage";
import { TOWNS } from "../towns";
import { car, freight, move } from "./cargo";

/** The cheapest, the earliest and the best rated are three different carriers. */
async function palletsToBucharest({ ago, ioana, mihai, cristina, levente }: Stage): Promise<void> {
  await ago({ hours: 6 });
  const request = await ioana.post({
    ...freight(900, 3),
    pickup: { ...TOWNS.cluj, address: "Str. Fabricii 56" },
    dropoff: { ...TOWNS.bucharest, address: "Calea Moșilor 88" },
    days: [2, 5],
    pictures: ["pallets", "onePallet"],
    description:
      "Trei paleți cu vase de ceramică, înfoliați. Nu se suprapun. La descărcare nu avem stivuitor.",
  });
  const dates = (from: number): object => ({
    pickupDate: ioana.day(from),
    deliveryDate: ioana.day(from + 1),
  });
  await ago({ hours: 5.5 });
  const bestRated = await mihai.offer(request, 1350, {
    ...dates(3),
    note: "Camion cu lift, asigurare inclusă.",
  });
  await mihai.say(bestRated, "Bună ziua! Se poate opri cu camionul în fața magazinului?");
  await ago({ hours: 5 });
  await ioana.say(bestRated, "Da, până la ora 10 e liber locul de aprovizionare.");
  await ago({ hours: 3 });
  await cristina.offer(request, 1480, { ...dates(2), note: "Ne întoarcem goi de la Cluj." });
  await ago({ minutes: 70 });
  await levente.offer(request, 1150, { ...dates(4), note: "Dubă de 3,5 t, cu liză." });
  await ago({ minutes: 40 });
  await ioana.counter(bestRated, 1250, "Am mai lucrat împreună. Rămâne 1.250?");
}

async function carFromStuttgart({
  ago,
  andrei,
  florin,
  mihai,
  vasile,
  costel,
}: Stage): Promise<void> {
  await ago({ hours: 22 });
  const request = await andrei.post({
    ...car("Volkswagen", "Passat", "transport", false),
    pickup: { ...TOWNS.stuttgart, address: "Heilbronner Straße 150" },
    dropoff: TOWNS.putna,
    days: [4, 9],
    pictures: ["blueCar"],
    description: "Nu pornește, dar roțile se învârt și direcția merge. Trebuie troliu.",
  });
  await ago({ hours: 20 });
  const offer = await florin.offer(request, 780, {
    currency: "EUR",
    note: "Platformă cu troliu, asigurare CMR.",
  });
  const tooDear = await vasile.offer(request, 6200);
  const mistaken = await costel.offer(request, 690, { currency: "EUR" });
  await ago({ hours: 18 });
  await costel.call("POST /offers/:id/withdraw", { params: mistaken });
  await andrei.call("POST /offers/:id/decline", { params: tooDear });
  await andrei.counter(offer, 700, "Nu mă grăbesc, poate merge în grupaj.");
  await ago({ hours: 9 });
  await florin.counter(offer, 730, "Cu tot cu drumul până la Putna.");
  await mihai.offer(request, 3950, { note: "Transport direct, fără transbordare." });
}

/** Both offers wait for their carriers to confirm them again. */
async function moveEditedAfterOffers({ ago, elena, cristina, costel }: Stage): Promise<void> {
  await ago({ hours: 27 });
  const request = await elena.post({
    ...move(2),
    pickup: { ...TOWNS.bucharest, address: "Str. Mântuleasa 12" },
    dropoff: { ...TOWNS.bucharestNorth, address: "Str. Nicolae Caramfil 30" },
    days: [6, 6],
    pictures: ["sofa"],
    description: "Dulapul din dormitor trebuie demontat și montat la loc.",
  });
  await ago({ hours: 23 });
  await cristina.offer(request, 950, { note: "Trei oameni, montaj inclus." });
  await costel.offer(request, 800);
  await ago({ hours: 2 });
  await elena.call("PATCH /requests/:id", { params: request, body: { details: move(3).details } });
}

export async function playNegotiations(stage: Stage): Promise<void> {
  for (const play of [moveEditedAfterOffers, carFromStuttgart, palletsToBucharest])
    await play(stage);
}
