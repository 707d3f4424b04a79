import { colorScheme } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { z } from 'zod';

import { i18n, resolveLanguage } from '../i18n';
import { useServices, type Services } from '../services';

/** Preferences belong to the device, so this key outlives a sign-out. */
export const PREFERENCES_STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'ko']),
  appearance: z.enum(['system', 'light', 'dark']),
});

type StoredPreferences = z.infer<typeof preferencesSchema>;
export type LanguagePreference = StoredPreferences['language'];
export type AppearancePreference = StoredPreferences['appearance'];

const DEFAULT_PREFERENCES: StoredPreferences = {
  language: 'system',
  appearance: 'system',
};

interface Preferences extends StoredPreferences {
  setLanguage: (language: LanguagePreference) => Promise<void>;
  setAppearance: (appearance: AppearancePreference) => Promise<void>;
}

const PreferencesContext = createContext<Preferences | null>(null);

async function readPreferences({
  storage,
}: Services): Promise<StoredPreferences> {
  try {
    const json = await storage.getItem(PREFERENCES_STORAGE_KEY);
    return json === null
      ? DEFAULT_PREFERENCES
      : preferencesSchema.parse(JSON.parse(json));
  } catch {
    return DEFAULT_PREFERENCES;
  }
}

function applyLanguage(language: LanguagePreference, { locale }: Services) {
  return i18n.changeLanguage(
    language === 'system'
      ? resolveLanguage(locale.getLanguageTags()[0] ?? 'en')
      : language,
  );
}

/** Renders its children once the stored language and appearance are in effect. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [stored, setStored] = useState<StoredPreferences | null>(null);

  useEffect(() => {
    readPreferences(services).then(async restored => {
      await applyLanguage(restored.language, services);
      if (restored.appearance !== 'system') {
        colorScheme.set(restored.appearance);
      }
      setStored(restored);
    });
  }, [services]);

  const preferences = useMemo<Preferences | null>(() => {
    if (!stored) {
      return null;
    }
    function savePreferences(updated: StoredPreferences) {
      setStored(updated);
      return services.storage.setItem(
        PREFERENCES_STORAGE_KEY,
        JSON.stringify(updated),
      );
    }
    return {
      ...stored,
      setLanguage: language => {
        applyLanguage(language, services);
        return savePreferences({ ...stored, language });
      },
      setAppearance: appearance => {
        colorScheme.set(appearance);
        return savePreferences({ ...stored, appearance });
      },
    };
  }, [services, stored]);

  return (
    preferences && (
      <PreferencesContext.Provider value={preferences}>
        {children}
      </PreferencesContext.Provider>
    )
  );
}

export function usePreferences(): Preferences {
  const preferences = useContext(PreferencesContext);
  if (!preferences) {
    throw new Error(
      'PreferencesContext is null: render the component inside PreferencesProvider',
    );
  }
  return preferences;
}
