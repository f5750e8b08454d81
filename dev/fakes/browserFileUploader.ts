import type { FileUploader } from '@/lib/services/fileUploader';

/** expo-file-system has no browser implementation, so the preview uses `XMLHttpRequest`. */
export const browserFileUploader: FileUploader = {
  async uploadFile({ fileUri, url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await fetch(fileUri, { signal })).blob());
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`POST ${url} got no reply`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
