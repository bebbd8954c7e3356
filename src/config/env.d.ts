// react-native-dotenv replaces these imports with values from `.env` when the app is bundled.
declare module '@env' {
  export const WARDLINE_SERVER_URL: string | undefined;
  export const WARDLINE_DOWNLOAD_URL: string | undefined;
  export const WARDLINE_SENTRY_DSN: string | undefined;
}
