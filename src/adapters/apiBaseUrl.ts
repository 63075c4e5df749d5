const DEVELOPMENT_API_PORT = 3000;

interface BuildEnvironment {
  /** The value of EXPO_PUBLIC_API_URL. */
  configuredUrl: string | undefined;
  isDevelopment: boolean;
  /** Metro's `host:port`. */
  metroHostUri: string | undefined;
}

export function resolveApiBaseUrl({
  configuredUrl = '',
  isDevelopment,
  metroHostUri = 'localhost',
}: BuildEnvironment): string {
  if (isDevelopment) {
    // A phone that reaches Metro also reaches the server on the same computer.
    const { hostname } = new URL(`http://${metroHostUri}`);
    return configuredUrl || `http://${hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build; received "${configuredUrl}"`,
    );
  }
  return configuredUrl;
}
