import type { Stage } from "../stage";
import { TOWNS } from "../towns";
import { car, freight, move } from "./cargo";

/** With handover photos at both ends, and Ioana's review still to write. */
async function carJustDelivered({ ago, ioana, florin }: Stage): Promise<void> {
  await ago({ days: 4 });
  const request = await ioana.post({
    ...car("Toyota", "Yaris"),
    pickup: { ...TOWNS.suceava, address: "Str. Mărășești 18" },
    dropoff: { ...TOWNS.cluj, address: "Str. Horea 41" },
    days: [2, 3],
    pictures: ["redCar"],
    description: "Mașină cumpărată de curând, încă fără numere. Cheile sunt la vânzător.",
  });
  const trip = await ioana.accept(await florin.offer(request, 780));
  await ago({ hours: 47 });
  await florin.step(trip, "departed");
  await ago({ hours: 46.2 });
  await florin.step(trip, "loaded", "redCarLoaded");
  await florin.step(trip, "on_the_way");
  await ago({ hours: 25 });
  await florin.step(trip, "delivered", "redCar");
}

/** One carrier backed out, and the next never came: Elena can report the no-show. */
async function letDownTwice({ ago, elena, levente, costel }: Stage): Promise<void> {
  await ago({ days: 5 });
  const request = await elena.post({
    ...freight(95),
    pickup: { ...TOWNS.bucharest, address: "Str. Mântuleasa 12" },
    dropoff: TOWNS.brasov,
    days: [3, 8],
    pictures: ["boxes"],
    description: "Zece cutii cu cărți, donație pentru o bibliotecă.",
  });
  const first = await elena.accept(await levente.offer(request, 380));
  await ago({ days: 4 });
  await levente.call("POST /trips/:id/cancel", {
    params: first,
    body: { reason: "Duba a intrat în service. Îmi pare rău." },
  });
  await ago({ days: 3.8 });
  const second = await elena.accept(
    await costel.offer(request, 420, { deliveryDate: request.dateFrom }),
  );
  await ago({ days: 2 });
  await elena.say(second, "Bună ziua! Cutiile sunt pregătite. Mai ajungeți astăzi?");
}

async function moveOnItsWay({ ago, ioana, mihai }: Stage): Promise<void> {
  await ago({ days: 3 });
  const request = await ioana.post({
    ...move(2),
    pickup: { ...TOWNS.cluj, address: "Str. Horea 41, ap. 9" },
    dropoff: { ...TOWNS.brasov, address: "Str. Lungă 102" },
    days: [3, 3],
    pictures: ["sofa", "boxes"],
    description: "O canapea, un pat demontat, mașina de spălat și vreo 20 de cutii.",
  });
  const offer = await mihai.offer(request, 1600, { note: "Doi oameni, pături și folie incluse." });
  const { version } = await ioana.counter(offer, 1450, "Cutiile le coborâm noi.");
  const trip = await ioana.accept(
    await mihai.call("POST /offers/:id/agree", { params: offer, body: { version } }),
  );
  await ioana.say(trip, "Puteți parca în curte, vă deschid eu poarta.");
  await ago({ hours: 4.5 });
  await mihai.step(trip, "departed");
  await mihai.say(trip, "Am plecat spre dumneavoastră. Ajungem în 20 de minute.");
  await ago({ hours: 2.4 });
  await mihai.step(trip, "loaded", "loadedVan");
  await ago({ hours: 2.2 });
  await mihai.step(trip, "on_the_way");
  await ago({ minutes: 25 });
  await mihai.say(trip, "Am trecut de Sighișoara. Totul e bine ancorat.", "loadedVan");
}

async function bookedForTomorrow({ ago, ioana, mihai }: Stage): Promise<void> {
  await ago({ hours: 24 });
  const request = await ioana.post({
    ...freight(410, 1),
    pickup: { ...TOWNS.sibiu, address: "Șos. Alba Iulia 73" },
    dropoff: { ...TOWNS.floresti, address: "Str. Avram Iancu 210" },
    days: [2, 2],
    pictures: ["onePallet"],
    description: "Un palet cu argilă, de la furnizor la atelier.",
  });
  await ioana.accept(await mihai.offer(request, 480, { note: "Camion cu lift hidraulic." }));
}

async function justLoaded({ ago, tudor, mihai }: Stage): Promise<void> {
  await ago({ days: 2 });
  const request = await tudor.post({
    ...freight(1800, 3),
    pickup: TOWNS.sibiu,
    dropoff: TOWNS.berlin,
    days: [2, 4],
  });
  const trip = await tudor.accept(await mihai.offer(request, 920, { currency: "EUR" }));
  await ago({ hours: 3 });
  await mihai.step(trip, "departed");
  await ago({ minutes: 35 });
  await mihai.step(trip, "loaded", "pallets");
}

async function towTruckComing({ ago, maria, vasile }: Stage): Promise<void> {
  await ago({ minutes: 22 });
  const request = await maria.post({
    type: "assistance",
    details: { problem: "battery" },
    pickup: TOWNS.pascani,
  });
  const trip = await maria.accept(await vasile.offer(request, 280, { etaMinutes: 55 }));
  await vasile.step(trip, "departed");
}

export async function playTripsUnderWay(stage: Stage): Promise<void> {
  for (const play of [
    letDownTwice,
    carJustDelivered,
    justLoaded,
    bookedForTomorrow,
    moveOnItsWay,
    towTruckComing,
  ])
    await play(stage);
}
