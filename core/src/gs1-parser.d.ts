declare module 'gs1-barcode-parser-mod' {
  /** Throws a string on anything that it cannot split into elements. */
  export function parseBarcode(code: string): { parsedCodeItems: { ai: string; raw: string }[] };
}
