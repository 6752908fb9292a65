/** Where photos' bytes are kept. Keys are made by the server, never by a client. */
export interface Storage {
  put: (key: string, bytes: Buffer) => Promise<void>;
  get: (key: string) => Promise<Buffer | null>;
  /** Removing what isn't there succeeds. */
  remove: (key: string) => Promise<void>;
}
