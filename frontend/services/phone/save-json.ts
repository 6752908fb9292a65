import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = (): Directory => new Directory(Paths.cache, "shared");

/** The share sheet is how a phone saves a file or sends it on. */
export async function saveJson(fileName: string, json: string): Promise<void> {
  const file = new File(folder(), fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Not done straight after sharing: on Android the other app may read the file later. */
export function removeSavedJson(): void {
  if (folder().exists) folder().delete();
}
