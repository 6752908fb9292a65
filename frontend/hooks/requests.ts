import type { RequestChanges, TransportRequest } from "@incotro/domain/requests";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useDetail, type DetailQuery } from "@/hooks/detail";
import { usePagedList, type PagedQuery } from "@/hooks/paged-list";
import { useServices } from "@/hooks/services";
import { api } from "@/services/api";
import { editPages, holding, putFirst } from "@/services/cached-lists";
import { announceChange, onChanged } from "@/services/live-updates";
import { onSent } from "@/services/outbox-sender";
import type { PhotoFiles } from "@/services/photo-files";
import { refresh, showAnswer } from "@/services/refresh";
import { uploadPhoto } from "@/services/upload-photo";
import { useUploads, type OutboxPhoto } from "@/store/outbox";

export const requestKeys = {
  all: ["requests"],
  lists: ["requests", "list"],
  mine: ["requests", "list", "mine"],
  details: ["requests", "one"],
} as const;

function refreshRequest(requestId: string): void {
  refresh([...requestKeys.details, requestId]);
  refresh(
    requestKeys.lists,
    holding<TransportRequest>(({ id }) => id === requestId),
  );
}

/** Shows the server's answer at once, on the request's own screen and at the top of my list. */
function showMine(request: TransportRequest): void {
  showAnswer([...requestKeys.details, request.id], request);
  editPages(requestKeys.mine, putFirst(request));
  // News of it, such as the carriers alerted, may have overtaken this answer.
  announceChange({ resource: "request", id: request.id });
}

onChanged("request", ({ id }) => {
  refreshRequest(id);
  refresh(requestKeys.mine);
});
// A request counts its offers, and shows a carrier their own.
onChanged("offer", ({ requestId }) => refreshRequest(requestId));
onSent("request", showMine);

export function useMyRequests(): PagedQuery<TransportRequest> {
  return usePagedList({
    queryKey: requestKeys.mine,
    fetchPage: (cursor) => api("GET /requests", { query: { cursor } }),
  });
}

export function useRequest(id: string): DetailQuery<TransportRequest> {
  return useDetail({
    id,
    keys: requestKeys,
    fetchItem: () => api("GET /requests/:id", { params: { id } }),
  });
}

async function uploadNew(photoFiles: PhotoFiles, photos: OutboxPhoto[]): Promise<string[]> {
  const uploads = photos.map(async ({ file, url }) => {
    if (!file) return url ?? [];
    const showProgress = (share?: number): void => useUploads.setState({ [file]: share });
    showProgress(0);
    return uploadPhoto(photoFiles, file, showProgress).finally(showProgress);
  });
  return (await Promise.all(uploads)).flat();
}

type RequestEdit = Omit<RequestChanges, "photos"> & { photos: OutboxPhoto[] };

export function useEditRequest(
  id: string,
): UseMutationResult<TransportRequest, Error, RequestEdit> {
  const { photoFiles } = useServices();
  return useMutation({
    async mutationFn(edit: RequestEdit) {
      const photos = await uploadNew(photoFiles, edit.photos);
      return api("PATCH /requests/:id", { params: { id }, body: { ...edit, photos } });
    },
    onSuccess: showMine,
  });
}

export function useCancelRequest(id: string): UseMutationResult<TransportRequest, Error, string> {
  return useMutation({
    mutationFn: (reason: string) =>
      api("POST /requests/:id/cancel", { params: { id }, body: { reason } }),
    onSuccess: showMine,
  });
}
