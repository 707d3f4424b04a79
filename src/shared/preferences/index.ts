export {
  PREFERENCES_STORAGE_KEY,
  PreferencesProvider,
  usePreferences,
  type AppearancePreference,
  type LanguagePreference,
} from './PreferencesProvider';
