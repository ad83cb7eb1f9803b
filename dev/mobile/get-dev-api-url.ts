export function getDevApiUrl(hostname: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`
  );
}
