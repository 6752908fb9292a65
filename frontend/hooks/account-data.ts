import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/services/api";
import { useDrafts } from "@/store/drafts";
import { useMessageDrafts } from "@/store/message-drafts";
import { useOutbox } from "./outbox";
import { useServices } from "./services";
import { useForgetAccount } from "./session";

export function useHasUnsentWork(): boolean {
  const queued = useOutbox();
  const hasDraft = useDrafts(({ request }) => request !== null);
  const hasTyped = useMessageDrafts((drafts) =>
    Object.values(drafts).some((draft) => draft?.text || draft?.file),
  );
  return queued.length > 0 || hasDraft || hasTyped;
}

export function useDownloadMyData(): UseMutationResult<void, Error, void> {
  const { saveJson } = useServices();
  return useMutation({
    mutationFn: async () =>
      saveJson("incotro-data.json", JSON.stringify(await api("GET /me/export"), null, 2)),
  });
}

/** `onDeleted` is taken here because the calling screen has closed by the time it runs. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<unknown, Error, void> {
  const forgetAccount = useForgetAccount();
  return useMutation({
    mutationFn: () => api("DELETE /me"),
    onSuccess: () => forgetAccount().then(onDeleted),
  });
}
