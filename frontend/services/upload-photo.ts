import { api } from "./api";
import { ApiError } from "./api-error";
import type { PhotoFiles } from "./photo-files";

/** Long enough for a compressed photo on one bar of signal. */
const UPLOAD_PATIENCE_MS = 180_000;

/** Uploads a kept photo and gives its address. `onProgress` hears the share sent, from 0 to 1. */
export async function uploadPhoto(
  photoFiles: PhotoFiles,
  name: string,
  onProgress?: (share: number) => void,
): Promise<string> {
  const body = await photoFiles.uploadForm(name);
  if (!body) throw new ApiError("invalid", { photos: "unknown_photo" });
  const { url } = await api(
    "POST /media",
    { body },
    {
      // Left unnamed, axios calls the form URL-encoded and Android refuses to send it.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: UPLOAD_PATIENCE_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
    },
  );
  return url;
}
