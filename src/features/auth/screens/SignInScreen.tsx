import { SignInContext } from '../../../shared/session';
import { Screen, ScreenScroll } from '../../../shared/ui';
import { PasswordPanel } from '../components/PasswordPanel';
import { UnlockPanel } from '../components/UnlockPanel';

export function SignInScreen() {
  const isUnlocking = SignInContext.useSelector(
    snapshot =>
      snapshot.matches({ locked: 'idle' }) ||
      snapshot.matches({ locked: 'prompting' }),
  );
  return (
    <Screen>
      <ScreenScroll>
        {isUnlocking ? <UnlockPanel /> : <PasswordPanel />}
      </ScreenScroll>
    </Screen>
  );
}
