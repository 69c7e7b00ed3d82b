/** A release talks to the server over HTTPS only, since device credentials travel on it. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim();
  if (!apiUrl || !/^https:\/\/[^\s/]+/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got '${value ?? ''}'`);
  }
  return apiUrl;
}
