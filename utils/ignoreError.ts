/** A rejection handler for best-effort work whose failure needs no response. */
export function ignoreError(): void {}
