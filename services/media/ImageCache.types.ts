/** The images that have been shown, kept on the device by storage key. */
export interface ImageCache {
  /** Returns a URI for the image at `mediaKey`. It calls `getUrl` only if the image is not cached. */
  loadUri(mediaKey: string, getUrl: () => Promise<string>): Promise<string>;
  /** Deletes every image, which invalidates the URIs that `loadUri` has returned. */
  clear(): Promise<void>;
}
