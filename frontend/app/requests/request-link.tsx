import { useEffect, type ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/routes";
import { useMyCarrier } from "@/hooks/carriers";
import { useMe } from "@/hooks/me";
import { useRequest } from "@/hooks/requests";
import { RequestUnavailable } from "./RequestUnavailable";
import { useRequestLists } from "./use-request-lists";

/** A link doesn't say whose request it is, so this screen finds out and gives way to the right one. */
export function RequestLink({ route, navigation }: ScreenProps<"RequestLink">): ReactElement {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const me = useMe();
  const isMine = request.data?.customerId === me.id;
  const isSettled = request.data !== undefined;

  // Meanwhile, it asks for what the likelier of the two needs.
  useMyCarrier();
  useRequestLists(requestId, !isSettled && !me.roles.includes("carrier"));

  useEffect(() => {
    if (isSettled) navigation.replace(isMine ? "RequestDetail" : "LoadDetail", { requestId });
  }, [navigation, requestId, isSettled, isMine]);

  return <RequestUnavailable query={request} />;
}
