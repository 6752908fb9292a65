/**
 * Photos that wait to be sent. The system may empty its cache at any time, so each is copied to
 * lasting storage. Store the name, never the address: iOS moves the app's folder on an update.
 */
export interface PhotoFiles {
  /** Makes the lasting copy of a JPEG and gives its name. */
  keep(uri: string): Promise<string>;
  /** An address that an image view can show. */
  displayUri(name: string): Promise<string>;
  /** The body for `POST /media`, or null if the copy is gone. */
  uploadForm(name: string): Promise<FormData | null>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}
