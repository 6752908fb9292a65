import type { Feature } from "../../feature";
import { deletePhotos, removePhotoFiles } from "./photo-files";
import { servePhotos } from "./serve";
import { sweepPhotos } from "./sweep";
import { uploadPhoto } from "./upload";

export const media: Feature = {
  routes: { "POST /media": (ctx, { viewer, http }) => uploadPhoto(ctx, viewer.id, http) },
  pages: servePhotos,
  jobs: [sweepPhotos, removePhotoFiles],
  listeners: { "account.deleting": (tx, { userId }) => deletePhotos(tx, "owner_id", [userId]) },
};
