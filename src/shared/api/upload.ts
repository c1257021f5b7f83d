import { UPLOAD_TIMEOUT_MS } from "./timeouts";

/** Spread this into every generated call that uploads a part from `files.getUploadPart`. */
export const UPLOAD_OPTIONS = {
  timeout: UPLOAD_TIMEOUT_MS,
  // axios would default to URL encoding, which Android refuses for a multipart body.
  headers: { "Content-Type": "multipart/form-data" },
  // The generated serializer would send React Native's file descriptor as JSON text.
  bodySerializer: (body: unknown): FormData => {
    const formData = new FormData();
    for (const [name, value] of Object.entries(body as Record<string, string | Blob | null>)) {
      if (value !== undefined && value !== null) formData.append(name, value);
    }
    return formData;
  }
};
