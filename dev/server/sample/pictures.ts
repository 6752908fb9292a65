import sharp from "sharp";

const TYRE = "#23262B";
const GLASS = "#CFE4F0";
const CARDBOARD = ["#C89B62", "#D6AC74", "#BC8C52"];

function rect(x: number, y: number, width: number, height: number, fill: string, r = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${r}" fill="${fill}"/>`;
}

function disc(x: number, y: number, r: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
}

function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

/** Each thing is drawn standing on its own origin, and then put in its place. */
function at(x: number, y: number, scale: number, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join("")}</g>`;
}

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

function wheel(x: number): string {
  return disc(x, -42, 42, TYRE) + disc(x, -42, 24, "#B9BEC6") + disc(x, -42, 7, "#6B7280");
}

function car(paint: string): string {
  return [
    `<ellipse cx="250" cy="0" rx="260" ry="12" fill="#0003"/>`,
    shape(
      "M0-48v-56q2-22 30-28l62-62q10-10 28-10h160q22 0 38 14l62 56 92 16q28 6 28 34v36q0 12-12 12H12q-12 0-12-12",
      paint,
    ),
    shape("M66-134l46-46q6-6 16-6h70v52zM212-186h66q14 0 24 9l46 43H212z", GLASS),
    rect(468, -104, 30, 18, "#FFF3C4", 6) + rect(0, -110, 16, 24, "#C2352B", 4),
    rect(160, -116, 28, 7, "#0004", 3) + rect(226, -116, 28, 7, "#0004", 3),
    wheel(105) + wheel(395),
  ].join("");
}

function box(index: number): string {
  const sides = rect(0, -84, 104, 84, CARDBOARD[index % CARDBOARD.length] ?? "", 3);
  return sides + rect(43, -84, 18, 34, "#EAD7B0") + rect(12, -30, 30, 18, "#FAFAF5", 2);
}

function boxes(columns: number, count: number): string {
  return repeat(count, (n) =>
    at((n % columns) * 107, -Math.floor(n / columns) * 86, 1, box(n * 2)),
  );
}

function pallet(count: number): string {
  const feet = repeat(3, (n) => rect(n * 96, -22, 28, 22, "#8A6238"));
  return feet + rect(0, -34, 220, 13, "#B3854E") + at(4, -35, 1, boxes(2, count));
}

function sofa(fabric: string): string {
  return [
    rect(34, -22, 18, 22, "#5B4128") + rect(368, -22, 18, 22, "#5B4128"),
    rect(24, -200, 372, 150, fabric, 26) + rect(0, -134, 420, 114, fabric, 22),
    repeat(2, (n) => rect(54 + n * 158, -182, 154, 78, "#FFF2", 16)),
    repeat(2, (n) => rect(54 + n * 158, -100, 154, 42, "#FFF4", 12)),
  ].join("");
}

function flatbed(load: string): string {
  return [
    rect(0, -106, 520, 22, "#8D949E", 4) + rect(50, -84, 500, 34, "#3A3F47"),
    shape("M530-44v-186q0-14 14-14h76q16 0 24 14l46 86v88q0 12-12 12z", "#F2B01E"),
    shape("M556-224h60q8 0 12 8l34 66H556z", GLASS) + rect(560, -260, 44, 16, "#F97316", 6),
    wheel(140) + wheel(610) + at(20, -106, 0.96, load),
  ].join("");
}

function openVan(load: string): string {
  return [
    rect(36, -40, 64, 40, TYRE, 8) + rect(320, -40, 64, 40, TYRE, 8),
    rect(0, -420, 420, 384, "#F4F5F7", 34) + rect(30, -388, 360, 316, "#4A4F58", 14),
    shape("M0-392l-104-26v380l104-26zM420-392l104-26v380l-104-26z", "#DDE0E5"),
    rect(-6, -62, 432, 28, "#3A3F47", 8) + at(50, -72, 1, load),
  ].join("");
}

const outdoors = [
  rect(0, 0, 800, 600, "#CFE6F5") + disc(660, 100, 44, "#FFF6D6"),
  shape("M0 300l140-130 110 90 130-120 170 150 110-70 140 90v120H0z", "#A9C3CF"),
  shape("M0 340q200-90 400-10t400-20v140H0z", "#86B27A"),
  rect(0, 420, 800, 180, "#70757D") + repeat(5, (n) => rect(20 + n * 170, 556, 96, 9, "#ECEDEF")),
].join("");

const room = [
  rect(0, 0, 800, 600, "#EFE7DA") +
    rect(0, 440, 800, 160, "#B98E62") +
    rect(0, 428, 800, 14, "#FFF"),
  rect(470, 70, 230, 210, "#FFF", 4) + repeat(2, (n) => rect(482 + n * 108, 82, 98, 186, GLASS)),
].join("");

const warehouse =
  rect(0, 0, 800, 600, "#D5D9DE") +
  repeat(11, (n) => rect(90, 40 + n * 36, 620, 32, "#B8C0C9")) +
  rect(0, 436, 800, 164, "#9BA1A8") +
  rect(0, 560, 800, 10, "#F2C230");

const PICTURES = {
  blueCar: outdoors + at(100, 510, 1.2, car("#2F5FA8")),
  redCar: outdoors + at(100, 510, 1.2, car("#B3362E")),
  brokenDown:
    outdoors +
    at(230, 490, 1.05, car("#E8EAED")) +
    at(60, 540, 1, shape("M0 0l55-96 55 96z", "#E02D22"), shape("M26-15l29-51 29 51z", "#70757D")),
  blueCarLoaded: outdoors + at(55, 520, 1, flatbed(car("#2F5FA8"))),
  redCarLoaded: outdoors + at(55, 520, 1, flatbed(car("#B3362E"))),
  sofa: room + at(70, 510, 1.1, sofa("#3F6F6A")) + at(590, 520, 1, boxes(1, 2)),
  boxes: room + at(110, 530, 1.15, boxes(4, 10)),
  pallets: warehouse + repeat(3, (n) => at(45 + n * 245, 520, 1, pallet(n === 2 ? 4 : 6))),
  onePallet: warehouse + at(235, 540, 1.5, pallet(6)),
  loadedVan: outdoors + at(170, 560, 1.1, openVan(boxes(3, 8))),
};

export type PictureName = keyof typeof PICTURES;

export function drawPicture(name: PictureName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">${PICTURES[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
