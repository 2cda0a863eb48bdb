export interface PickedDocument {
  name: string;
  /** Known before anything is read, so that a file that is too large is refused at once. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Files that the user brings to the app or takes from it. */
export interface Documents {
  /** Undefined when the user cancels. */
  pick(): Promise<PickedDocument | undefined>;
  /** A download in a browser, the share sheet on a phone. */
  offer(name: string, type: string, bytes: Uint8Array): Promise<void>;
}
