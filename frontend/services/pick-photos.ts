import { LIMITS } from "@incotro/domain/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import type { PhotoFiles } from "@/services/photo-files";

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.75;
/** At full quality, iOS would write a shot of its own camera that can pass our size limit. */
const CAMERA = { quality: 0.9 };
/** iOS answers while its picker is still sliding away, and gives no word when it has gone. */
const PICKER_LEAVES_MS = Platform.OS === "ios" ? 700 : 0;

export type PhotoSource = "camera" | "library";
export type PhotoFault = `${PhotoSource}Denied` | "tooLarge" | "tooMany" | "unreadable";

export interface PickedPhotos {
  /** Names in `PhotoFiles`. */
  files: string[];
  /** Why some, or all, were left out. */
  fault?: PhotoFault;
}

async function choose(
  source: PhotoSource,
  room: number,
): Promise<ImagePicker.ImagePickerAsset[] | PhotoFault> {
  if (source === "camera") {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? ((await ImagePicker.launchCameraAsync(CAMERA)).assets ?? []) : "cameraDenied";
  }
  try {
    // The system's own picker works without access to the whole library, so none is asked for.
    const options = { allowsMultipleSelection: room > 1, selectionLimit: room };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  } catch {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === ImagePicker.PermissionStatus.DENIED ? "libraryDenied" : "unreadable";
  }
}

async function compress({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return saved.uri;
}

async function keepUsable(
  photoFiles: PhotoFiles,
  chosen: ImagePicker.ImagePickerAsset[],
  room: number,
): Promise<PickedPhotos> {
  const picked: PickedPhotos = { files: [] };
  // One at a time: a decoded photo takes tens of megabytes.
  for (const asset of chosen) {
    if (picked.files.length === room) return { ...picked, fault: "tooMany" };
    try {
      if ((asset.fileSize ?? 0) > LIMITS.photoBytes) picked.fault = "tooLarge";
      else picked.files.push(await photoFiles.keep(await compress(asset)));
    } catch {
      picked.fault = "unreadable";
    }
  }
  return picked;
}

/** Lets the user choose up to `room` photos, and keeps a compressed copy of each that is usable. */
export async function pickPhotos(
  photoFiles: PhotoFiles,
  source: PhotoSource,
  room: number,
): Promise<PickedPhotos> {
  const chosen = await choose(source, room).catch((): PhotoFault => "unreadable");
  if (typeof chosen === "string") return { files: [], fault: chosen };

  const [picked] = await Promise.all([
    keepUsable(photoFiles, chosen, room),
    new Promise((resolve) => setTimeout(resolve, PICKER_LEAVES_MS)),
  ]);
  return picked;
}
