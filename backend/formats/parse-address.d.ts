declare module 'parse-address' {
  export function parseInformalAddress(
    text: string,
  ): { street?: string; type?: string; suffix?: string } | null;
}
