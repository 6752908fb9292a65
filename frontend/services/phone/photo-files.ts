import { Directory, File, Paths } from "expo-file-system";
import uuid from "react-native-uuid";

import type { PhotoFiles } from "@/services/photo-files";

const folder = (): Directory => new Directory(Paths.document, "unsent-photos");
const photo = (name: string): File => new File(folder(), name);

export const phonePhotoFiles: PhotoFiles = {
  async keep(uri) {
    const name = `${uuid.v4()}.jpg`;
    folder().create({ idempotent: true });
    await new File(uri).copy(photo(name));
    return name;
  },

  async displayUri(name) {
    return photo(name).uri;
  },

  async uploadForm(name) {
    const { exists, uri } = photo(name);
    if (!exists) return null;
    const form = new FormData();
    // React Native streams a part from its `uri`; Android refuses one without `name` and `type`.
    form.append("file", { uri, name, type: "image/jpeg" } as unknown as Blob);
    return form;
  },

  async remove(name) {
    if (photo(name).exists) photo(name).delete();
  },

  async removeAll() {
    if (folder().exists) folder().delete();
  },
};
