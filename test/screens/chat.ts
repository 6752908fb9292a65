import { threadIdOf } from "@incotro/domain/chat";
import { chatting, MESSAGES_TAB, say, threadScreen } from "../support/chat";
import { goOffline, goOnline } from "../support/network";
import { scene } from "../support/scenes";
import { tap } from "../support/sign-in";

scene("messages-empty", async ({ server, open }) => open(await server.customer(), MESSAGES_TAB), {
  loads: "GET /threads",
});

scene("messages", async ({ server, open }) => {
  const { customer, offer } = await server.booking();
  await say(customer, offer, "Vă aștept mâine la ora 9.");
  const request = await customer.post({ type: "move" });
  const movers = await server.carrier({ companyName: "Mutări și Transporturi Ardeleana SRL" });
  await say(
    movers,
    await movers.offer(request),
    "Bună ziua!",
    "Dulapul se poate demonta sau îl luăm întreg?",
  );
  await (await server.carrier({ companyName: "Cargo Someș SRL" })).offer(request);
  await server.settle();
  return open(customer, MESSAGES_TAB);
});

scene(
  "thread",
  async ({ server, open }) => {
    const { customer, carrier, offer } = await server.negotiation({}, { note: "Dubă cu lift." });
    await say(carrier, offer, "Bună ziua! Sunați-mă la 0722 123 456.");
    await customer.call("POST /offers/:id/counter", { params: offer, body: { price: 1000 } });
    await say(customer, offer, "Avem stivuitor la încărcare.");
    await carrier.call("POST /offers/:id/counter", { params: offer, body: { price: 1100 } });
    await server.settle();
    return open(customer, threadScreen(offer));
  },
  { loads: "GET /threads/:threadId/messages" },
);

scene("thread-booked-offline", async ({ server, open, t }) => {
  const { customer, carrier, offer } = await server.booking();
  await say(customer, offer, { text: "Intrarea e pe aici.", photoUrl: await customer.upload() });
  await server.settle();
  const page = await open(carrier, threadScreen(offer));
  const chat = chatting(page, t);
  await page.getByText(t("chat.agreedPrice")).waitFor();
  await chat.attachPhoto();
  await goOffline(page);
  await chat.send("Am plecat.");
  await chat.attachPhoto();
  await chat.box.fill("Ajung în jur de ora nouă, dacă nu e aglomerat pe centură.");
  return page;
});

scene(
  "thread-new",
  async ({ server, open }) => {
    const [customer, carrier] = await Promise.all([server.customer(), server.carrier()]);
    const threadId = threadIdOf((await customer.post()).id, carrier.id);
    await server.settle();
    return open(carrier, threadScreen({ threadId }));
  },
  { loads: "GET /threads/:threadId" },
);

scene("thread-closed", async ({ server, open, t }) => {
  const { customer, carrier, request, offer } = await server.negotiation();
  const page = await open(carrier, threadScreen(offer));
  const chat = chatting(page, t);
  await chat.box.waitFor();
  await goOffline(page);
  await chat.send("Pot veni și mai devreme.");
  await customer.call("POST /requests/:id/cancel", { params: request, body: {} });
  await goOnline(page);
  await chat.marks("refused").waitFor();
  return page;
});

scene("thread-menu", async ({ server, open, t }) => {
  const [customer, carrier] = await Promise.all([server.customer(), server.carrier()]);
  const threadId = threadIdOf((await carrier.postTruck()).id, customer.id);
  const page = await open(customer, threadScreen({ threadId }));
  await tap(page, t("chat.options"));
  return page;
});
