/** Runs in the page, and lists the text that a reader could not take in whole. */
export function findMisfitText(): string[] {
  const SLACK = 1;
  const SOFT_HYPHEN = "\u00AD";
  const WORD = /[\p{L}\p{N}\u00AD]+/gu;
  const faults = new Set<string>();

  function boxesOf(node: Node, start: number, end: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function sticksOut(box: DOMRect, element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, position, display } = getComputedStyle(element);
    if (overflowX === "auto" || overflowX === "scroll") return false;
    const { left, right } = element.getBoundingClientRect();
    if (display !== "contents" && (box.left < left - SLACK || box.right > right + SLACK))
      return true;
    // A badge is placed over its parent's edge on purpose.
    return position !== "absolute" && sticksOut(box, element.parentElement);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const element = node.parentElement;
    if (!(element instanceof HTMLElement) || !element.checkVisibility()) continue;
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    // A preview of what somebody wrote may end in an ellipsis. A title or a tab may not.
    if (textOverflow === "ellipsis" || webkitLineClamp !== "none") {
      const isCut =
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 4 * SLACK;
      if (isCut && element.closest("[role=heading], [role=tab]"))
        faults.add(`cut short: ${node.textContent}`);
      if (isCut) continue;
    }
    for (const { 0: word, index } of (node.textContent ?? "").matchAll(WORD)) {
      const [box, ...rest] = boxesOf(node, index, index + word.length);
      if (!box || word.includes(SOFT_HYPHEN)) continue;
      if (rest.some(({ top }) => top >= box.top + box.height / 2)) faults.add(`broken: ${word}`);
      else if (sticksOut(box, element)) faults.add(`sticks out: ${node.textContent}`);
    }
  }
  return [...faults];
}
