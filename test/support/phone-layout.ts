// A phone lays a screen out with Yoga, which departs from the browser in two ways that matter: a
// growing child fills all the room that its content-sized parent could have, and text shrinks
// only when told to. This lays a page out with and without both, and reports what moves.
import type { Page } from "@playwright/test";
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
  type Config,
  type Node,
} from "yoga-layout";

const TOLERANCE = 2;
const EDGES = { top: Edge.Top, left: Edge.Left, right: Edge.Right, bottom: Edge.Bottom };
const PROPERTIES = [
  ...["display", "position", "overflow-x", "overflow-y", "row-gap", "column-gap"],
  ...["flex-direction", "flex-grow", "flex-shrink", "flex-basis", "flex-wrap"],
  ...["align-items", "align-self"],
  ...["width", "height"].flatMap((side) => [side, `min-${side}`, `max-${side}`]),
  ...Object.keys(EDGES).flatMap((edge) => [edge, `margin-${edge}`, `padding-${edge}`]),
];

interface Box {
  words: string;
  style: Record<string, string>;
  /** Only a leaf has one. For a text, it is the size before any wrapping. */
  size?: { width: number; height: number };
  children: Box[];
}

/** Runs in the page. */
function readBoxes(roots: Element[], properties: string[]) {
  const unshrunk = document.head.appendChild(document.createElement("style"));
  unshrunk.textContent = ":where([dir=auto], svg) { flex-shrink: 0 }";

  function sizeOf(leaf: Element) {
    if (!leaf.matches("[dir=auto]:not(input, textarea)")) return leaf.getBoundingClientRect();
    const copy = document.body.appendChild(leaf.cloneNode(true) as HTMLElement);
    copy.style.cssText += "position: fixed; white-space: pre; width: auto; max-width: none";
    const size = copy.getBoundingClientRect();
    copy.remove();
    return size;
  }

  function read(element: Element): Box {
    const styles = element.computedStyleMap();
    const isLeaf = element.matches("[dir=auto], svg, img, .leaflet-container");
    return {
      words: (element.ariaLabel ?? element.textContent).slice(0, 40),
      style: Object.fromEntries(properties.map((name) => [name, String(styles.get(name))])),
      size: isLeaf ? sizeOf(element) : undefined,
      children: isLeaf ? [] : [...element.children].map(read),
    };
  }

  const boxes = roots.filter((root) => root.checkVisibility()).map(read);
  unshrunk.remove();
  return JSON.stringify(boxes);
}

function toNode({ style, size, children }: Box, config: Config): Node {
  const node = Yoga.Node.create(config);
  const points = (name: string) =>
    style[name].endsWith("px") ? parseFloat(style[name]) : undefined;
  const length = (name: string) =>
    style[name].endsWith("%") ? (style[name] as `${number}%`) : points(name);
  const alignment = (name: string) =>
    /normal|stretch/.test(style[name]) ? Align.Stretch : Align.FlexStart;

  if (style.display === "flex" && style["flex-direction"] === "row")
    node.setFlexDirection(FlexDirection.Row);
  if (style["flex-wrap"] === "wrap") node.setFlexWrap(Wrap.Wrap);
  if (style["align-self"] !== "auto") node.setAlignSelf(alignment("align-self"));
  if (style.position === "absolute") node.setPositionType(PositionType.Absolute);
  if ([style["overflow-x"], style["overflow-y"]].includes("auto"))
    node.setOverflow(Overflow.Scroll);
  node.setAlignItems(alignment("align-items"));
  node.setFlexGrow(Number(style["flex-grow"]));
  node.setFlexShrink(size && config.getErrata() === Errata.None ? 1 : Number(style["flex-shrink"]));
  node.setFlexBasis(style["flex-basis"] === "0%" ? 0 : length("flex-basis"));
  node.setGap(Gutter.Row, points("row-gap"));
  node.setGap(Gutter.Column, points("column-gap"));
  for (const side of ["Width", "Height"] as const) {
    const name = side.toLowerCase();
    node[`set${side}`](length(name));
    node[`setMin${side}`](length(`min-${name}`) || undefined);
    node[`setMax${side}`](length(`max-${name}`));
  }
  for (const [name, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, length(name));
    node.setMargin(edge, points(`margin-${name}`));
    if (!size) node.setPadding(edge, points(`padding-${name}`));
  }

  if (size) {
    node.setMeasureFunc((room, mode) => {
      if (mode === MeasureMode.Undefined || size.width <= room + 1) return size;
      return { width: room, height: size.height * Math.ceil(size.width / Math.max(room, 1)) };
    });
  }
  children.forEach((child, index) => node.insertChild(toNode(child, config), index));
  return node;
}

/** Names only the innermost boxes that differ, since their parents follow from them. */
function differences(box: Box, browser: Node, phone: Node): string[] {
  const inner = box.children.flatMap((child, index) =>
    differences(child, browser.getChild(index), phone.getChild(index)),
  );
  if (inner.length > 0) return inner;
  return (["width", "height"] as const).flatMap((side) => {
    const [here, there] = [browser, phone].map((node) => node.getComputedLayout()[side]);
    return Math.abs(here - there) > TOLERANCE
      ? `"${box.words}" has a ${side} of ${there} on a phone, not ${here}`
      : [];
  });
}

export async function phoneLayoutFaults(page: Page) {
  const { width, height } = page.viewportSize() ?? {};
  const roots = page.locator("[role=main], [role=navigation], [role=dialog] > div");
  const boxes: Box[] = JSON.parse(await roots.evaluateAll(readBoxes, PROPERTIES));
  return boxes.flatMap((box) => {
    const [browser, phone] = [Errata.None, Errata.All].map((errata) => {
      const config = Yoga.Config.create();
      config.setErrata(errata);
      const root = toNode(box, config);
      root.calculateLayout(width, height);
      return root;
    });
    const found = differences(box, browser, phone);
    [browser, phone].forEach((root) => root.freeRecursive());
    return found;
  });
}
