import { useEffect } from "react";
import { refreshNotices, usePushRegistration } from "@/hooks/notifications";
import { useServices } from "@/hooks/services";
import { refreshUnread } from "@/hooks/unread";
import { subjectOf } from "./notice-subject";

/** Ties the push service, where the entry point gave one, to the signed-in account. */
export function usePush(): void {
  const { push } = useServices();
  usePushRegistration(push);
  useEffect(() => push?.onReceive(() => Promise.all([refreshNotices(), refreshUnread()])), [push]);
  useEffect(() => push?.onOpen((notice) => subjectOf(notice).open()), [push]);
}
