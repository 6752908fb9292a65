import { useEffect, type ReactElement } from "react";
import { LoadingState } from "@/components/ui/LoadingState";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { useMe } from "@/hooks/me";
import { useRequest } from "@/hooks/requests";
import { isRefusal } from "@/services/api-error";
import type { ScreenProps } from "./routes";

/** A link doesn't say whose request it is, so this screen finds out and gives way to the right one. */
export function RequestLink({ route, navigation }: ScreenProps<"RequestLink">): ReactElement {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const isMine = request.data?.customerId === useMe().id;
  // The carrier's view also has the words for a request that is unknown or closed.
  const isSettled = request.data !== undefined || isRefusal(request.error);

  useEffect(() => {
    if (isSettled) navigation.replace(isMine ? "RequestDetail" : "LoadDetail", { requestId });
  }, [navigation, requestId, isSettled, isMine]);

  return (
    <Page>
      <QueryView query={request}>{() => <LoadingState />}</QueryView>
    </Page>
  );
}
