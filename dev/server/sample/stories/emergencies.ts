import type { Stage } from "../stage";
import { TOWNS } from "../towns";
import { car } from "./cargo";

export async function playEmergencies({
  ago,
  maria,
  radu,
  tudor,
  vasile,
  florin,
}: Stage): Promise<void> {
  await ago({ minutes: 50 });
  await maria.post({
    ...car("Dacia", "Logan", "tow"),
    pickup: TOWNS.turda,
    dropoff: TOWNS.cluj,
    days: [0, 1],
    description: "A cedat ambreiajul. Mașina e în parcarea de la salină.",
  });

  await ago({ minutes: 14 });
  const flatTyre = await radu.post({
    type: "assistance",
    details: { problem: "flat_tyre", road: "DN28", direction: "Iași", kilometre: 58 },
    pickup: TOWNS.letcani,
    pictures: ["brokenDown"],
    description: "Pană pe dreapta față și nu am roată de rezervă.",
  });
  await ago({ minutes: 11 });
  const today = { pickupDate: radu.day(0), deliveryDate: radu.day(0) };
  const nearest = await vasile.offer(flatTyre, 250, { ...today, etaMinutes: 20 });
  await florin.offer(flatTyre, 220, { ...today, etaMinutes: 75 });
  await vasile.say(nearest, "Sunt în Păcurari cu platforma. Stați în afara carosabilului.");

  await ago({ minutes: 3 });
  await tudor.post({
    type: "assistance",
    details: { problem: "engine", road: "A1", direction: "Sebeș", kilometre: 264 },
    pickup: TOWNS.saliste,
  });
}
