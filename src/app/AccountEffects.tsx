import { useMessageEvents } from '../features/messages';
import { PushController } from '../features/push';
import { useEmailLanguageSync } from '../features/settings';
import { useOptionalSession } from '../shared/session';
import { useLiveUpdates } from './useLiveUpdates';

function SignedInEffects() {
  useEmailLanguageSync();
  useLiveUpdates();
  useMessageEvents();
  return <PushController />;
}

/** Runs the background work of a signed-in user. Mounted last, so that every listener exists before the socket connects. */
export function AccountEffects() {
  return useOptionalSession() && <SignedInEffects />;
}
