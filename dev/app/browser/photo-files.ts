import { clear, createStore, del, get, set } from "idb-keyval";
import uuid from "react-native-uuid";

import type { PhotoFiles } from "@/services/photo-files";

const store = createStore("incotro", "unsent-photos");

export const browserPhotoFiles: PhotoFiles = {
  async keep(uri) {
    const name = `${uuid.v4()}.jpg`;
    await set(name, await (await fetch(uri)).blob(), store);
    return name;
  },

  async displayUri(name) {
    return URL.createObjectURL((await get<Blob>(name, store)) ?? new Blob());
  },

  async uploadForm(name) {
    const photo = await get<Blob>(name, store);
    if (!photo) return null;
    const form = new FormData();
    form.append("file", photo, name);
    return form;
  },

  remove: (name) => del(name, store),
  removeAll: () => clear(store),
};
