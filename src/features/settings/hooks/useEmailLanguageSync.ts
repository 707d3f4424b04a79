import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '../../../shared/i18n';
import { useIsOnline } from '../../../shared/query';
import { useSession } from '../../../shared/session';
import { useUpdateAccount } from '../queries';

/** Makes the server write the user's emails in the language that the app shows. */
export function useEmailLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { user } = useSession();
  const { mutate: updateAccount } = useUpdateAccount();

  // `user.language` is not a dependency, so that two devices do not keep overwriting each other.
  const syncLanguage = useEffectEvent(() => {
    if (isOnline && user.language !== language) {
      updateAccount({ language });
    }
  });
  useEffect(() => syncLanguage(), [isOnline, language]);
}
