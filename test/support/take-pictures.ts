// npm run screens -- [flow…] [--scene name] [--lang ro,de] [--theme dark] [--width 320] [--height 1500] [--text 1.5]
import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

export interface PictureOrder {
  languages: string[];
  themes: string[];
  widths: number[];
  height: number;
  textScale: number;
}

const { values, positionals: flows } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: "string", default: "." },
    lang: { type: "string", default: "ro" },
    theme: { type: "string", default: "light,dark" },
    width: { type: "string", default: "390,320" },
    height: { type: "string", default: "844" },
    text: { type: "string", default: "1" },
  },
});

const order: PictureOrder = {
  languages: values.lang.split(","),
  themes: values.theme.split(","),
  widths: values.width.split(",").map(Number),
  height: Number(values.height),
  textScale: Number(values.text),
};
const files = flows.map((flow) => `test/screens/${flow}`);
const { status } = spawnSync(
  "npx",
  ["playwright", "test", "--project=screens", `--grep=${values.scene}`, ...files],
  { stdio: "inherit", env: { ...process.env, PICTURE_ORDER: JSON.stringify(order) } },
);
console.log("The pictures are in screens/.");
process.exitCode = status ?? 1;
