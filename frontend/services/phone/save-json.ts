import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The share sheet is how a phone saves a file or sends it on. */
export async function saveJson(fileName: string, json: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}
