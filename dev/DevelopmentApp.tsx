import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { TestLogins } from './TestLogins';

// Only one set is loaded, because some device adapters throw at import in a browser.
const pendingServices =
  Platform.OS === 'web'
    ? import('./browser/browserServices').then(module => module.browserServices)
    : import('./phoneServices').then(module => module.phoneServices);

function LoadedApp(): ReactElement {
  return (
    <App services={use(pendingServices)}>
      <TestLogins />
    </App>
  );
}

export function DevelopmentApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
