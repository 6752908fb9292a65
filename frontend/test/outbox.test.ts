import { Refusal } from "@incotro/domain/errors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { setServerUrl } from "@/services/api";
import { startOutboxSender } from "@/services/outbox-sender";
import { queueRequest, queueTripStep, retryItem, useOutboxStore } from "@/store/outbox";
import { useSession } from "@/store/session";
import { answerCalls } from "./phone-network";

const photoFiles = { uploadForm: async () => new FormData(), remove: jest.fn() };
const waiting = () => useOutboxStore.getState().items;
const refuse = (code, fields?) => {
  const refusal = new Refusal(code, fields);
  return { status: refusal.status, json: refusal.toBody() };
};
const signIn = (id) => useSession.setState({ token: id, user: { id } });

/** One run of the app. It ends with all that is not stored forgotten. */
async function runFor(milliseconds, accountId = "ana") {
  const sender = startOutboxSender(accountId, photoFiles);
  await jest.advanceTimersByTimeAsync(milliseconds);
  sender.stop();
  const stored = await AsyncStorage.getItem("outbox");
  await useOutboxStore.setState({ items: [] });
  await AsyncStorage.setItem("outbox", stored);
  await useOutboxStore.persist.rehydrate();
}

jest.useFakeTimers();
setServerUrl("https://incotro.test");
beforeEach(() => {
  signIn("ana");
  useOutboxStore.setState({ items: [] });
});

test("whatever fails and whenever the app restarts, requests arrive in order and refused ones stay", async () => {
  const mishaps = fc.array(fc.constantFrom("none", "lost", "answerLost", "busy", "limited"));
  const verdicts = fc.array(fc.boolean(), { minLength: 1, maxLength: 5 });
  const runs = fc.array(fc.nat(5_000), { maxLength: 3 });

  const property = fc.asyncProperty(mishaps, verdicts, runs, async (mishaps, verdicts, runs) => {
    useOutboxStore.setState({ items: [] });
    const published = new Map();
    let uploads = 0;
    const calls = answerCalls(({ endpoint, body }) => {
      const mishap = mishaps[calls.length - 1];
      if (mishap === "lost") return null;
      if (mishap === "busy") return { status: 502, json: "Bad gateway" };
      if (mishap === "limited") return refuse("too_many_requests");
      if (endpoint === "POST /media") {
        return mishap === "answerLost" ? null : { json: { url: `photo-${++uploads}` } };
      }
      if (!verdicts[body.id]) return refuse("invalid", { dateFrom: "in_the_past" });
      published.set(body.id, body.photos);
      return mishap === "answerLost" ? null : { json: body };
    });

    const ids = Object.keys(verdicts);
    for (const id of ids) queueRequest({ id, type: "freight" }, [{ file: `${id}.jpg` }]);
    for (const milliseconds of [...runs, 600_000]) await runFor(milliseconds);

    expect([...published.keys()]).toEqual(ids.filter((id) => verdicts[id]));
    expect(new Set([...published.values()].flat()).size).toBe(published.size);
    expect(uploads).toBe(ids.length);
    expect(waiting().map(({ id, refusal }) => [id, refusal.fields])).toEqual(
      ids.filter((id) => !verdicts[id]).map((id) => [id, { dateFrom: "in_the_past" }]),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("an outbox in the first stored format is still sent", async () => {
  const item = {
    id: "r",
    kind: "request",
    body: { id: "r", type: "freight" },
    photos: [{ file: "a.jpg", url: "uploaded" }],
    ownerId: "ana",
    queuedAt: "2027-01-07T10:00:00.000Z",
  };
  await AsyncStorage.setItem("outbox", JSON.stringify({ version: 1, state: { items: [item] } }));
  await useOutboxStore.persist.rehydrate();
  const calls = answerCalls(({ body }) => ({ json: body }));

  await runFor(1_000);
  expect(calls.map(({ body }) => body)).toEqual([{ ...item.body, photos: ["uploaded"] }]);
  expect(photoFiles.remove).toHaveBeenCalledWith("a.jpg");
});

test("an emergency overtakes stuck photos, and is held once it is 30 minutes old", async () => {
  const calls = answerCalls(({ endpoint, body }) =>
    endpoint === "POST /media" ? null : { json: body },
  );
  const published = () => calls.flatMap(({ body }) => body.id ?? []);
  queueRequest({ id: "old", type: "assistance" });
  await jest.advanceTimersByTimeAsync(31 * 60_000);
  queueRequest({ id: "sofa", type: "move" }, [{ file: "sofa.jpg" }]);
  queueRequest({ id: "fresh", type: "assistance" });

  await runFor(1_000);
  expect(published()).toEqual(["fresh"]);
  expect(waiting()[0].refusal).toEqual({ code: "stale_emergency" });

  retryItem("old");
  await runFor(1_000);
  expect(published()).toEqual(["fresh", "old"]);
});

test("a photo that the server has swept away is uploaded again", async () => {
  const calls = answerCalls(({ endpoint, body }) => {
    if (endpoint === "POST /media") return { json: { url: "fresh" } };
    return body.photos[0] === "swept"
      ? refuse("invalid", { photos: "unknown_photo" })
      : { json: body };
  });
  queueRequest({ id: "r", type: "freight" }, [{ file: "a.jpg", url: "swept" }]);

  await runFor(1_000);
  expect(calls.at(-1).body.photos).toEqual(["fresh"]);
  expect(waiting()).toEqual([]);
});

test("a trip step that the server already has counts as done, and a skipped one is refused", async () => {
  const trip = { events: [{ status: "accepted" }, { status: "departed" }] };
  answerCalls(({ body }) => (body ? refuse("trip_step_out_of_order") : { json: trip }));
  queueTripStep({ tripId: "trip", status: "departed" });
  queueTripStep({ tripId: "trip", status: "delivered" });

  await runFor(1_000);
  expect(waiting()).toMatchObject([
    { body: { status: "delivered" }, refusal: { code: "trip_step_out_of_order" } },
  ]);
});

test("one account's items never go out under another's token", async () => {
  const calls = answerCalls(({ body }) => ({ json: body }));
  queueRequest({ id: "ana's", type: "freight" });
  useSession.setState({ token: null });
  queueRequest({ id: "signed out", type: "assistance" });

  signIn("ion");
  await runFor(1_000, "ion");
  expect(calls.map(({ body }) => body.id)).toEqual(["signed out"]);
});
