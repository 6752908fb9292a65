import { randomUUID } from "node:crypto";
import { plainJpeg } from "@incotro/backend/test/samples";
import { scene } from "../support/scenes";

const detailOf = ({ id }) => ({ screen: "RequestDetail", params: { requestId: id } });

async function openRequest({ server, open }) {
  const [customer] = await Promise.all([server.customer(), server.carrier()]);
  const photos = await Promise.all(
    ["tan", "slategrey"].map(async (colour) => customer.upload(await plainJpeg(colour))),
  );
  const request = await customer.post({
    photos,
    description: "Gresie pe doi paleți, înfoliată. Avem stivuitor.",
  });
  await server.settle();
  return open(customer, detailOf(request));
}

scene("request", openRequest, { loads: "GET /requests/:id" });

const opened = {
  "request-share": "request.share.title",
  "request-cancel": "request.cancel.action",
  "request-edit": "request.edit",
  "photo-viewer": "post.photos.numbered",
} as const;

for (const [name, key] of Object.entries(opened)) {
  scene(name, async (fixtures) => {
    const page = await openRequest(fixtures);
    await page.getByRole("button", { name: fixtures.t(key, { position: 2, total: 2 }) }).click();
    return page;
  });
}

scene("request-needs-dates", async ({ server, open }) => {
  const { customer, request, trip } = await server.booking("accepted", { type: "move" });
  await server.travel({ days: 5 });
  await customer.call("POST /trips/:id/cancel", { params: trip, body: { reason: "Nu a venit." } });
  return open(customer, detailOf(request));
});

scene("link-unknown", async ({ server, open }) =>
  open(await server.customer(), `/r/${randomUUID()}`),
);
