import { readTaxId } from "@incotro/domain/tax-id";
import sharp from "sharp";

export const PINS = {
  bucharest: { lat: 44.43225, lng: 26.10626 },
  cluj: { lat: 46.77121, lng: 23.62363 },
  iasi: { lat: 47.16222, lng: 27.58889 },
  sibiu: { lat: 45.79833, lng: 24.15222 },
  timisoara: { lat: 45.75372, lng: 21.22571 },
  milan: { lat: 45.46427, lng: 9.18951 },
  verona: { lat: 45.43854, lng: 10.99386 },
  stuttgart: { lat: 48.78232, lng: 9.17702 },
};

export const DETAILS = {
  vehicle: { make: "Dacia", model: "Logan", runs: false, service: "transport" },
  move: { rooms: 3, pickupFloor: 2, pickupLift: false, dropoffFloor: 0, dropoffLift: true },
  freight: { weightKg: 800, lengthCm: 120, widthCm: 80, heightCm: 150, pallets: 2 },
  assistance: { problem: "flat_tyre" },
};

/** A tax ID with a right check digit, different for each number. */
export function taxIdNumbered(number: number) {
  return [..."0123456789"].map((digit) => `${3_000_000 + number}${digit}`).find(readTaxId);
}

export function plainJpeg(background = "green") {
  return sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function photoForm(bytes: Uint8Array) {
  const form = new FormData();
  form.set("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}
