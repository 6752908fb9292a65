import { QueryClient } from "@tanstack/react-query";
import { isRefusal } from "./api-error";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The first try is always made: only the server can say that it is out of reach.
      networkMode: "offlineFirst",
      retry: (failures, error) => failures < 2 && !isRefusal(error),
      staleTime: 10_000,
      gcTime: 24 * 60 * 60_000,
    },
    // Fail with `offline` and never wait: what should wait goes through the outbox.
    mutations: { networkMode: "always" },
  },
});
