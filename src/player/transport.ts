export type Reply = { status: number; body: string };

export type MultipartUpload = {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  fileUri: string;
  mime: string;
  onProgress: (bytesSent: number, totalBytes: number) => void;
  signal: AbortSignal;
};

/** How bytes travel. An upload streams from disk and resolves on any HTTP status. */
export type Transport = {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  upload: (request: MultipartUpload) => Promise<Reply>;
};
