import { expect, test } from "vitest";

import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile();
const edit = (actor, review, body) => actor.attempt("PATCH /reviews/:id", { params: review, body });

test("each side reviews once, after delivery", async () => {
  const { customer, carrier, trip } = await server.booking("on_the_way");
  await expect(customer.review(trip)).rejects.toThrow("trip_not_delivered");
  await carrier.drive(trip);
  await expect((await server.customer()).review(trip)).rejects.toThrow("not_found");

  const review = await customer.review(trip, 5, "Impecabil");
  await expect(customer.review(trip)).rejects.toThrow("review_exists");
  expect((await customer.call("GET /trips/:id", { params: trip })).myReview).toEqual(review);
  expect((await carrier.call("GET /trips/:id", { params: trip })).myReview).toBeNull();
  expect(await carrier.list("GET /reviews", { query: { targetId: carrier.id } })).toEqual([review]);
});

test("an edit changes the average and not the count, for 14 days from the first sending", async () => {
  const { customer, carrier, trip } = await server.booking("delivered");
  const review = await customer.review(trip, 5, "Bine");
  await server.travel({ days: 13 });
  expect((await edit(carrier, review, { overall: 1 })).status).toBe(403);
  expect((await edit(customer, review, { overall: 2 })).body).toMatchObject({
    overall: 2,
    care: 5,
    comment: "Bine",
  });
  expect(await carrier.call("GET /carriers/me")).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  await server.travel({ days: 1 });
  expect((await edit(customer, review, { overall: 4 })).code).toBe("review_locked");
});

test("an account's ratings as carrier and as customer are kept apart", async () => {
  const [one, other] = await Promise.all([server.carrier(), server.carrier()]);
  const deliver = async (customer, carrier) =>
    carrier.drive(await customer.accept(await carrier.offer(await customer.post())));
  await other.review(await deliver(other, one), 5);
  await other.review(await deliver(one, other), 2);
  expect(await one.call("GET /carriers/me")).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  expect((await one.post()).customer).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});
