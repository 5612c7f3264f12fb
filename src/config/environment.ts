/** The server's base URL, inlined at bundle time. app.config.ts requires it in a release build. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
