import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Root } from '@/root';

import { DevPanel } from './panel/dev-panel';
import type { DevState } from './panel/dev-store';

export function DevRoot({ store }: { store: StoreApi<DevState> }): ReactElement {
  const state = useStore(store);
  return (
    <>
      {state.isAppOpen && <Root adapters={state.environment.adapters} />}
      {!globalThis.salkimSettings?.isPanelHidden && <DevPanel state={state} />}
    </>
  );
}
