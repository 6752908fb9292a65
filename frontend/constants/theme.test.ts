import { palettes, tones, type ColorRole } from "./theme";

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: [string, string]) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pages: ColorRole[] = ["page", "pageWarm", "sheet", "surface", "insetFaint", "inset"];

const textOnGrounds: [ColorRole[], ColorRole[]][] = [
  [
    ["text", "textMuted", "heading", "primary"],
    [...pages, "primarySoft"],
  ],
  [["highlightText", "dangerText", "warningText", "successText"], pages],
  [["placeholder"], ["surface"]],
  [["onPrimary"], ["primary"]],
  [["onAccent"], ["accent"]],
  [["onEmergency"], ["emergency"]],
  [
    ["onHero", "onHeroMuted", "accent"],
    ["hero", "heroRaised"],
  ],
  [["onTabIdle"], ["tabIdle"]],
  [["onTabActive"], ["tabActive"]],
  ...Object.values(tones).map(({ text, fill }): [ColorRole[], ColorRole[]] => [[text], [fill]]),
];

test.each(Object.entries(palettes))("text keeps a contrast of 4.5 in the %s theme", (_, colors) => {
  const faint = textOnGrounds.flatMap(([texts, grounds]) =>
    texts.flatMap((text) =>
      grounds
        .filter((ground) => !(contrast(colors[text], colors[ground]) >= 4.5))
        .map((ground) => `${text} on ${ground}`),
    ),
  );
  expect(faint).toEqual([]);
});
