import { useEffect } from "react";
import { refreshNotices, usePushRegistration } from "@/hooks/notifications";
import { useServices } from "@/hooks/services";
import { subjectOf } from "./notice-subject";

/** Ties the push service, where the entry point gave one, to the signed-in account. */
export function usePush(): void {
  const { push } = useServices();
  usePushRegistration(push);
  useEffect(() => push?.onReceive(refreshNotices), [push]);
  useEffect(() => push?.onOpen((notice) => subjectOf(notice).open()), [push]);
}
