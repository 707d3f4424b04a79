/** react-native-dotenv inlines these from the environment or from .env when it builds the bundle. */
declare module '@env' {
  export const MADANG_API_URL: string | undefined;
}
