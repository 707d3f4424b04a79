import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { MAX_BIOMETRIC_FAILURES, SignInContext } from '../../../shared/session';
import { Button, Callout, Logo } from '../../../shared/ui';
import { useBiometry } from '../hooks/useBiometry';
import { Hero } from './Hero';

export function UnlockPanel() {
  const { t } = useTranslation('auth');
  const { icon, prompt } = useBiometry();
  const actor = SignInContext.useActorRef();
  const snapshot = SignInContext.useSelector(current => current);
  const { biometricFailureCount, storedSession } = snapshot.context;

  const promptOnLaunch = useEffectEvent(() =>
    actor.send({ type: 'UNLOCK', prompt }),
  );
  useEffect(() => promptOnLaunch(), []);

  return (
    <View className="grow justify-between gap-6">
      <View className="grow justify-center gap-6">
        <Hero
          emblem={<Logo size={72} />}
          title={t('unlock.title', { name: storedSession?.account.user.name })}
          message={t('unlock.message')}
        />
        {biometricFailureCount > 0 && (
          <Callout
            tone="warning"
            message={t('unlock.failed', {
              count: MAX_BIOMETRIC_FAILURES - biometricFailureCount,
            })}
          />
        )}
      </View>
      <View className="gap-2">
        <Button
          label={t('unlock.action')}
          icon={icon}
          isLoading={snapshot.matches({ locked: 'prompting' })}
          onPress={() => actor.send({ type: 'UNLOCK', prompt })}
        />
        <Button
          variant="ghost"
          label={t('unlock.usePassword')}
          onPress={() => actor.send({ type: 'USE_PASSWORD' })}
        />
      </View>
    </View>
  );
}
