import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AdaptersContext, type Adapters } from '@/shared/adapters';

const routes = require.context('./app');

export function Root({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
