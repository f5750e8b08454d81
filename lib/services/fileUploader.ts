import { File, UploadType } from 'expo-file-system';

export interface FileUpload {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the fraction that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Posts a file as the multipart field `file`. It exists because `fetch` reports no progress. */
export interface FileUploader {
  /** Resolves for any HTTP status, and rejects without a reply. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
}

export const nativeFileUploader: FileUploader = {
  uploadFile: ({ fileUri, url, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session waits for the network without limit, instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
