import fc from "fast-check";
import { threadEntries } from "./thread-entries";

const at = (hour) => new Date(2027, 2, 27, hour).toISOString();
const hours = fc.array(fc.nat(96)).map((list) => list.sort((a, b) => a - b));
const message = (id, hour) => ({ id, sentAt: at(hour) });
const NOTHING = { messages: [], hasOlderMessages: false, moves: [], unsent: [] };

test("each message and move shows once, newest first, under one separator for each day", () => {
  const property = fc.property(hours, hours, hours, (sent, moved, queued) => {
    const messages = sent.map((hour, index) => message(`sent ${index}`, hour)).reverse();
    const moves = moved.map((hour, price) => ({ price, at: at(hour) }));
    const unsent = queued.map((hour, index) => ({ id: `unsent ${index}`, queuedAt: at(hour) }));
    const entries = threadEntries({ ...NOTHING, messages, moves, unsent });
    const days = (list) => list.map((entry) => new Date(entry.at).toDateString());
    const times = entries.map((entry) => entry.at);

    expect(entries.flatMap((entry) => entry.item ?? entry.message ?? [])).toEqual([
      ...unsent.toReversed(),
      ...messages,
    ]);
    expect(entries.flatMap((entry) => entry.move ?? [])).toEqual(moves.toReversed());
    expect(times).toEqual(times.toSorted().reverse());
    expect(days(entries.filter(({ kind }) => kind === "day"))).toEqual([...new Set(days(entries))]);
  });
  fc.assert(property, { seed: 1 });
});

test("a move from before the loaded messages waits for their page", () => {
  const content = { messages: [message("m", 5)], moves: [{ at: at(1) }, { at: at(6) }] };
  const entries = threadEntries({ ...NOTHING, ...content, hasOlderMessages: true });
  expect(entries.map((entry) => entry.at)).toEqual([at(6), at(5)]);
});

test("a message that is stored and still queued shows once, as stored", () => {
  const content = { messages: [message("m", 5)], unsent: [{ id: "m", queuedAt: at(5) }] };
  expect(threadEntries({ ...NOTHING, ...content }).map(({ kind }) => kind)).toEqual([
    "message",
    "day",
  ]);
});
