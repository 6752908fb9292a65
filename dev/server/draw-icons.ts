// Redraws the app's icons from its mark: npx tsx dev/server/draw-icons.ts
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { markSvg } from "../../frontend/constants/mark";

const icons = [
  { name: "icon", size: 1024, svg: markSvg({ corner: 0 }) },
  // Android may crop all but the middle two thirds.
  { name: "adaptive-icon", size: 1024, svg: markSvg({ tile: false, scale: 0.52 }) },
  { name: "splash-icon", size: 1024, svg: markSvg({ tile: false }) },
  { name: "favicon", size: 64, svg: markSvg({ scale: 0.86 }) },
];

for (const { name, size, svg } of icons) {
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../../frontend/assets/${name}.png`, import.meta.url)));
}
