import type { DayPicker } from "./day-picker";
import type { Maps } from "./maps";
import type { PhotoFiles } from "./photo-files";
import type { PushService } from "./push";
import type { TokenStore } from "./token-store";

/** All that an entry point hands to the app. */
export interface Services {
  /** The server's public address, with no slash at its end. */
  serverUrl: string;
  tokenStore: TokenStore;
  photoFiles: PhotoFiles;
  maps: Maps;
  DayPicker: DayPicker;
  /** Hands the user a file to keep. */
  saveJson: (fileName: string, json: string) => Promise<void>;
  /** Removes the app's own copies of those files, where it had to make any. */
  removeSavedJson?: () => void;
  push?: PushService;
  /** Opens the system's settings for this app, where there are any. */
  openSettings?: () => Promise<void>;
}
