import type { StoredNames } from "../../data/gazetteer-file";

/** The entries from `start` up to `end`, whose names share their first `depth` letters. */
interface Branch {
  start: number;
  end: number;
  depth: number;
}

export interface NameQuery {
  text: string;
  /** The user may still be typing, so longer names match too. */
  unfinished: boolean;
}

export type OnMatch = (id: number, kind: number, isWholeName: boolean) => void;

const NAME_END = "\n".charCodeAt(0);

/** Sorted names, walked like a trie but kept as one string, which loads at once and stays small. */
export class NameIndex {
  private readonly text: string;
  private readonly offsets: Uint32Array;
  private readonly ids: Uint32Array;
  private readonly kinds: Uint8Array;
  private readonly root: Branch;

  constructor({ text, ids, kinds }: StoredNames) {
    this.text = text;
    this.ids = new Uint32Array(ids);
    this.kinds = new Uint8Array(kinds);
    this.offsets = new Uint32Array(ids.length);
    for (let entry = 1; entry < ids.length; entry++) {
      this.offsets[entry] = text.indexOf("\n", this.offsets[entry - 1]) + 1;
    }
    this.root = { start: 0, end: ids.length, depth: 0 };
  }

  find({ text, unfinished }: NameQuery, onMatch: OnMatch): void {
    this.report(this.follow(this.root, text), unfinished, onMatch);
  }

  /** Names that match once a letter is dropped, added, changed or swapped with the next. */
  findWithSlip({ text, unfinished }: NameQuery, onMatch: OnMatch): void {
    const tryRest = (from: Branch, rest: string): void => {
      this.report(this.follow(from, rest), unfinished, onMatch);
    };
    let branch = this.root;
    for (let at = 0; at < text.length && branch.start < branch.end; at++) {
      const [fromHere, afterHere] = [text.slice(at), text.slice(at + 1)];
      tryRest(branch, afterHere);
      tryRest(branch, afterHere.charAt(0) + text.charAt(at) + afterHere.slice(1));
      for (let start = branch.start; start < branch.end;) {
        const letter = this.letterAt(start, branch.depth);
        const child = this.narrow({ ...branch, start }, letter);
        if (letter !== NAME_END) {
          tryRest(child, fromHere);
          tryRest(child, afterHere);
        }
        start = child.end;
      }
      branch = this.narrow(branch, text.charCodeAt(at));
    }
  }

  private report(branch: Branch, withLongerNames: boolean, onMatch: OnMatch): void {
    if (branch.start === branch.end) return;
    const wholeNamesEnd = this.firstFrom(branch, NAME_END + 1);
    const end = withLongerNames ? branch.end : wholeNamesEnd;
    for (let entry = branch.start; entry < end; entry++) {
      onMatch(this.ids[entry] ?? 0, this.kinds[entry] ?? 0, entry < wholeNamesEnd);
    }
  }

  private follow(from: Branch, text: string): Branch {
    let branch = from;
    for (let at = 0; at < text.length && branch.start < branch.end; at++) {
      branch = this.narrow(branch, text.charCodeAt(at));
    }
    return branch;
  }

  private narrow(branch: Branch, letter: number): Branch {
    return {
      start: this.firstFrom(branch, letter),
      end: this.firstFrom(branch, letter + 1),
      depth: branch.depth + 1,
    };
  }

  /** The branch's first entry whose next letter is `letter` or a later one. */
  private firstFrom({ start, end, depth }: Branch, letter: number): number {
    while (start < end) {
      const middle = (start + end) >>> 1;
      if (this.letterAt(middle, depth) < letter) start = middle + 1;
      else end = middle;
    }
    return start;
  }

  private letterAt(entry: number, depth: number): number {
    return this.text.charCodeAt((this.offsets[entry] ?? 0) + depth);
  }
}
