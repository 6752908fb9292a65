import { useEffect, type ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/routes";
import { useMe } from "@/hooks/me";
import { useRequest } from "@/hooks/requests";
import { RequestUnavailable } from "./RequestUnavailable";

/** A link doesn't say whose request it is, so this screen finds out and gives way to the right one. */
export function RequestLink({ route, navigation }: ScreenProps<"RequestLink">): ReactElement {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const isMine = request.data?.customerId === useMe().id;
  const isSettled = request.data !== undefined;

  useEffect(() => {
    if (isSettled) navigation.replace(isMine ? "RequestDetail" : "LoadDetail", { requestId });
  }, [navigation, requestId, isSettled, isMine]);

  return <RequestUnavailable query={request} />;
}
