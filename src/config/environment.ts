/** Returns the server's origin, which Expo inlines into the bundle at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== "string" || apiUrl === "") {
    throw new Error("EXPO_PUBLIC_API_URL must be the server's origin, such as https://example.com");
  }
  return apiUrl.replace(/\/+$/, "");
}
