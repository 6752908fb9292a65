import type { Cargo, DetailsOf } from "@incotro/domain/cargo";

export function freight(weightKg: number, pallets = 0): Cargo {
  const size =
    pallets > 0
      ? { lengthCm: 120, widthCm: 80, heightCm: 145 }
      : { lengthCm: 90, widthCm: 60, heightCm: 70 };
  return { type: "freight", details: { weightKg, pallets, ...size } };
}

export function move(rooms: number): Cargo {
  return {
    type: "move",
    details: { rooms, pickupFloor: 3, pickupLift: false, dropoffFloor: 1, dropoffLift: true },
  };
}

export function car(
  make: string,
  model: string,
  service: DetailsOf<"vehicle">["service"] = "transport",
  runs = service === "transport",
): Cargo {
  return { type: "vehicle", details: { make, model, service, runs } };
}
