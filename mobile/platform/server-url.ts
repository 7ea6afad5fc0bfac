/** The server of a release build. Null for plain HTTP, which would expose health data. */
export function releaseServerUrl(
  address: string = process.env.EXPO_PUBLIC_API_URL ?? ''
): string | null {
  const url = address.trim().replace(/(\/api)?\/*$/, '');
  return /^https:\/\/./.test(url) ? url : null;
}
