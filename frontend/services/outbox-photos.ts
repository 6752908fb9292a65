import { changeItem, findItem, removeItem, useUploads, type OutboxItem } from "@/store/outbox";
import type { ApiError } from "./api-error";
import type { PhotoFiles } from "./photo-files";
import { uploadPhoto } from "./upload-photo";

/** Uploads one of an item's photos and remembers its address. */
export async function uploadItemPhoto(
  photoFiles: PhotoFiles,
  id: string,
  file: string,
): Promise<void> {
  const showProgress = (share?: number): void => useUploads.setState({ [file]: share });
  showProgress(0);
  const url = await uploadPhoto(photoFiles, file, showProgress).finally(showProgress);
  const photos = findItem(id)?.photos ?? [];
  changeItem(id, {
    photos: photos.map((photo) => (photo.file === file ? { ...photo, url } : photo)),
  });
}

/** The server sweeps away uploads that stay unattached, as those of a long-waiting item do. */
export function namesSweptPhoto(refusal: ApiError): boolean {
  return Object.values(refusal.fields ?? {}).includes("unknown_photo");
}

export function forgetUploads({ id, photos }: OutboxItem): void {
  changeItem(id, {
    photos: photos.map((photo) => (photo.file ? { ...photo, url: undefined } : photo)),
  });
}

/** Takes an item out of the outbox for good, with its photo files. */
export async function discardItem(photoFiles: PhotoFiles, id: string): Promise<void> {
  await removePhotoFiles(photoFiles, removeItem(id)?.photos);
}

export async function removePhotoFiles(
  photoFiles: PhotoFiles,
  photos: OutboxItem["photos"] = [],
): Promise<void> {
  const files = photos.flatMap((photo) => photo.file ?? []);
  await Promise.allSettled(files.map((file) => photoFiles.remove(file)));
}
