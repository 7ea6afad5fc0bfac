/** The server that served this page. Null unless the browser trusts the line: HTTPS or localhost. */
export function releaseServerUrl(): string | null {
  return window.isSecureContext ? window.location.origin : null;
}
