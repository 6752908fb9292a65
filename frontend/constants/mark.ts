import { palettes } from "./theme";

const { hero, accent, highlight } = palettes.light;

export const APP_NAME = "Incotro";

const ROAD = "M31 35C31 23 39 16 50 16S69 23 69 34C69 48 50 47 50 62";

/** "Încotro?" means "where to?", so the mark is a road bent into a question mark. 100 units square. */
const MARK_SHAPES = `
  <g fill="none" stroke-linecap="round">
    <path d="${ROAD}" stroke="${accent}" stroke-width="16"/>
    <path d="${ROAD}" stroke="${hero}" stroke-width="2.2" stroke-dasharray="6 6.6"/>
  </g>
  <circle cx="50" cy="84" r="8.5" fill="${highlight}"/>`;

/** The mark on its green tile. `scale` is the share of the tile that it takes. */
export function markSvg({ scale = 0.74, corner = 24, tile = true } = {}): string {
  const inset = 50 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${tile ? hero : "none"}"/>
    <g transform="translate(${inset} ${inset}) scale(${scale})">${MARK_SHAPES}</g>
  </svg>`;
}
