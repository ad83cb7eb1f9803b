/** A file on the phone. */
export interface LocalFile {
  uri: string;
  fileName: string;
  contentType: string;
  sizeBytes: number;
}

interface UploadRequest {
  uri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` goes from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Persistent files. A `path` is relative, because the iOS container moves when the app updates. */
export interface FileStore {
  /** Returns null when nothing is stored at `path`. */
  getFileUri(path: string): Promise<string | null>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Stores a complete response body, or nothing, and returns its URI. */
  writeResponse(response: Response, path: string): Promise<string>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes one file that the camera, a picker or the image editor returned. */
  deleteCachedFile(uri: string): Promise<void>;
  /** Deletes all such files, and incomplete downloads. */
  clearCache(): Promise<void>;
  /** Sends a multipart PUT with the part `file`. Resolves for any HTTP status. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export interface FilePicker {
  /** Returns an empty array when the user cancels. */
  pickFiles(options: {
    contentTypes: readonly string[];
    allowsMultiple?: boolean;
  }): Promise<LocalFile[]>;
}

export type SharedFile = Omit<LocalFile, 'sizeBytes'>;

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** Copies the file to a directory that the user chooses. Returns false when they cancel. */
  saveFile(file: SharedFile): Promise<boolean>;
  shareText(text: string): Promise<void>;
}

/** The view fills its parent, scrolls and zooms. */
export interface PdfViewProps {
  uri: string;
  onError: () => void;
}
