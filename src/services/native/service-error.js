/** `details` holds the `code` or `status` that the service's interface documents, and optionally the `cause`. */
export function createServiceError(message, details) {
  return Object.assign(new Error(message), details);
}
