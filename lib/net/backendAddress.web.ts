/** The backend serves the browser build. A secure context is https, or this very computer. */
export function backendAddress(): string | null {
  return window.isSecureContext ? window.location.origin : null;
}
