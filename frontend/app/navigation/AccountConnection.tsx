import { useEffect } from "react";
import { usePush } from "@/app/account/use-push";
import { useKeepMeFresh, useMe } from "@/hooks/me";
import { useServices } from "@/hooks/services";
import { startOutboxSender } from "@/services/outbox-sender";
import { queryClient } from "@/services/query-client";
import { openSocket } from "@/services/socket";
import { keepStoringCache } from "@/services/stored-cache";
import { useSession } from "@/store/session";

/** All that runs behind the screens while someone is signed in. */
export function AccountConnection(): null {
  const { serverUrl, photoFiles } = useServices();
  const token = useSession((session) => session.token);
  const accountId = useMe().id;

  useKeepMeFresh();
  usePush();
  useEffect(() => keepStoringCache(accountId), [accountId]);

  useEffect(() => {
    if (!token) return;
    const sender = startOutboxSender(accountId, photoFiles);
    const closeSocket = openSocket({
      serverUrl,
      token,
      onConnect(afterGap) {
        sender.wake();
        if (afterGap) void queryClient.invalidateQueries();
      },
    });
    return () => {
      sender.stop();
      closeSocket();
    };
  }, [serverUrl, photoFiles, token, accountId]);

  return null;
}
