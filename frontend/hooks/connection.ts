import { useEffect } from "react";
import { onSent, startOutboxSender } from "@/services/outbox-sender";
import { queryClient } from "@/services/query-client";
import { openSocket } from "@/services/socket";
import { keepStoringCache } from "@/services/stored-cache";
import { useSession } from "@/store/session";
import { useMe } from "./me";
import { useServices } from "./services";

/** Keeps the signed-in account's socket open, its outbox going and its cache stored. */
export function useServerConnection(): void {
  const { serverUrl, photoFiles } = useServices();
  const token = useSession((session) => session.token);
  const accountId = useMe().id;

  useEffect(() => keepStoringCache(accountId), [accountId]);

  useEffect(() => {
    if (!token) return;
    // A request can go out before the socket is first up, and what follows from it goes unheard.
    let hasPublished = false;
    const stopListening = onSent("request", () => (hasPublished = true));
    const sender = startOutboxSender(accountId, photoFiles);
    const closeSocket = openSocket({
      serverUrl,
      token,
      onConnect(afterGap) {
        sender.wake();
        if (afterGap || hasPublished) void queryClient.invalidateQueries();
      },
    });
    return () => {
      stopListening();
      sender.stop();
      closeSocket();
    };
  }, [serverUrl, photoFiles, token, accountId]);
}
