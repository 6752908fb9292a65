import type { NewEmptyVehicle } from "@incotro/domain/empty-vehicles";

import type { PersonName } from "../people";
import type { Posting, Stage } from "../stage";
import { TOWNS } from "../towns";
import { freight, move } from "./cargo";

const TRUCKS: (Omit<NewEmptyVehicle, "date"> & { by: PersonName; inDays: number })[] = [
  {
    by: "costel",
    inDays: 4,
    vehicleType: "van",
    origin: TOWNS.milan,
    destination: TOWNS.iasi,
    capacity: "1.100 kg, 12 m³",
    note: "Trec prin Verona, Budapesta și Cluj.",
  },
  {
    by: "florin",
    inDays: 5,
    vehicleType: "car_transporter",
    origin: TOWNS.stuttgart,
    destination: TOWNS.suceava,
    capacity: "Două locuri pe platformă",
    note: "Am troliu pentru mașini care nu pornesc.",
  },
  {
    by: "mihai",
    inDays: 2,
    vehicleType: "box_truck",
    origin: TOWNS.brasov,
    destination: TOWNS.cluj,
    capacity: "3 t, 8 paleți",
    note: "Cu lift hidraulic.",
  },
  {
    by: "cristina",
    inDays: 3,
    vehicleType: "box_truck",
    origin: TOWNS.cluj,
    destination: TOWNS.bucharest,
    capacity: "2,5 t, 22 m³",
    note: "",
  },
];

const LOADS: (Posting & { by: PersonName; hoursAgo: number })[] = [
  {
    by: "tudor",
    hoursAgo: 11,
    ...freight(5200, 8),
    pickup: TOWNS.sibiu,
    dropoff: TOWNS.munich,
    days: [5, 8],
    pictures: ["pallets"],
    description: "Miere la borcan. Încărcare la rampă, între 8 și 15.",
  },
  {
    by: "maria",
    hoursAgo: 8,
    ...freight(260),
    pickup: TOWNS.verona,
    dropoff: TOWNS.cluj,
    days: [2, 7],
    pictures: ["boxes"],
    description: "Mă întorc acasă după nouă ani: zece cutii și o bicicletă.",
  },
  {
    by: "radu",
    hoursAgo: 4,
    ...move(1),
    pickup: TOWNS.targuMures,
    dropoff: TOWNS.iasi,
    days: [7, 10],
    description: "Garsoniera fiicei mele, după rezidențiat. Fără electrocasnice mari.",
  },
  {
    by: "tudor",
    hoursAgo: 1.5,
    ...freight(700, 2),
    pickup: TOWNS.sibiu,
    dropoff: TOWNS.turda,
    days: [1, 4],
    pictures: ["onePallet"],
    description: "Rame și lăzi pentru stupi.",
  },
  {
    by: "maria",
    hoursAgo: 0.3,
    ...move(2),
    pickup: TOWNS.floresti,
    dropoff: TOWNS.oradea,
    days: [4, 6],
    pictures: ["sofa"],
    description: "Mobilă de sufragerie și un pian electric.",
  },
];

/** Loads with no offer yet, and empty vehicles that pass by some of them. */
export async function playLoadsAndTrucks(stage: Stage): Promise<void> {
  await stage.ago({ hours: 12 });
  for (const { by, inDays, ...truck } of TRUCKS) {
    await stage[by].call("POST /empty-vehicles", {
      body: { ...truck, date: stage[by].day(inDays) },
    });
  }
  for (const { by, hoursAgo, ...posting } of LOADS) {
    await stage.ago({ hours: hoursAgo });
    await stage[by].post(posting);
  }
}
