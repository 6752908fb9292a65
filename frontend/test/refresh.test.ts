import { InfiniteQueryObserver } from "@tanstack/react-query";
import { readFirstPage } from "@/hooks/paged-list";
import { editPages, itemsOf, putFirst } from "@/services/cached-lists";
import { queryClient } from "@/services/query-client";
import { refresh } from "@/services/refresh";

const ROUND_MS = 1_000;
const queryKey = ["rows"];
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const settle = () => pass(5 * ROUND_MS);
const shown = () => itemsOf(queryClient.getQueryData(queryKey)).map(({ id }) => id);

/** The server's rows, one to a page. */
let stored;
const fetchPage = jest.fn(async (cursor = "0") => {
  const page = { items: [{ id: stored[cursor] }], nextCursor: String(Number(cursor) + 1) };
  await new Promise((resolve) => setTimeout(resolve, ROUND_MS));
  return page;
});

function showList() {
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
  });
  return { list, cover: list.subscribe(() => undefined) };
}

jest.useFakeTimers();

beforeEach(() => {
  queryClient.clear();
  fetchPage.mockClear();
  stored = ["old", "second"];
});

test("changes that come together cause one read", async () => {
  showList();
  await settle();
  stored[0] = "new";
  for (let event = 0; event < 3; event++) {
    refresh(queryKey);
    await pass(20);
  }
  await settle();
  expect(shown()).toEqual(["new"]);
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test("a change during the first read is not lost", async () => {
  showList();
  await pass(ROUND_MS / 2);
  stored[0] = "new";
  refresh(queryKey);
  await settle();
  expect(shown()).toEqual(["new"]);
});

test("a change just before a further page loses neither", async () => {
  const { list } = showList();
  await settle();
  stored[0] = "new";
  refresh(queryKey);
  await pass(20);
  void list.fetchNextPage();
  await settle();
  expect(shown()).toEqual(["new", "second"]);
});

test("a covered list is read when it shows again, even if it was edited meanwhile", async () => {
  const { cover } = showList();
  await settle();
  cover();
  stored[0] = "new";
  refresh(queryKey);
  await settle();
  editPages(queryKey, putFirst({ id: "added" }));
  expect(shown()).toEqual(["added", "old"]);

  showList();
  await settle();
  expect(shown()).toEqual(["new"]);
});

test("a long list opens again on its first page", async () => {
  const { list, cover } = showList();
  await settle();
  void list.fetchNextPage();
  await settle();
  cover();
  fetchPage.mockClear();

  readFirstPage({ queryKey, fetchPage });
  showList();
  await settle();
  expect(fetchPage).toHaveBeenCalledTimes(1);
  expect(shown()).toEqual(["old"]);
});
