import { AccountEffects } from './src/app/AccountEffects';
import { RootNavigator } from './src/app/navigation';
import { AppProviders } from './src/app/providers/AppProviders';
import type { Services } from './src/shared/services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
      <AccountEffects />
    </AppProviders>
  );
}
