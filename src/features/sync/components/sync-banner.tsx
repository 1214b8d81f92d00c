import { useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSettingsService } from '@/features/settings';
import { useAccountScope, useIsOffline, useOutboxEntries } from '@/shared/account';
import { Banner } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { getPendingCommands } from '@/shared/outbox';

import { RefusalsSheet } from './refusals-sheet';

/**
 * Everything that the user must know about saving. It renders only on the visible screen, so a
 * screen reader announces each banner once.
 */
export function SyncBanner(): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <>
      <StorageBanner />
      <ConnectionBanner />
      <RefusalsBanner />
    </>
  );
}

/** One banner for the account's records and the device's, since a full disk fails both. */
function StorageBanner(): ReactElement | null {
  const { t } = useLocalization();
  const accountRecords = useAccountScope().records;
  const deviceRecords = useSettingsService().records;
  const statuses = [useStore(accountRecords.status), useStore(deviceRecords.status)];
  const recordStores = [accountRecords, deviceRecords];

  function retryWrites(): void {
    recordStores.forEach((records) => void records.flush());
  }

  function dismissDamage(): void {
    recordStores.forEach(({ status }) => status.setState({ hasDamagedRecord: false }));
  }

  if (statuses.some(({ hasWriteFailure }) => hasWriteFailure)) {
    const action = { label: t('common.retry'), onPress: retryWrites };
    return <Banner tone="error" text={t('sync.storageWriteFailed')} action={action} />;
  }
  if (!statuses.some(({ hasDamagedRecord }) => hasDamagedRecord)) return null;
  return <Banner tone="warning" text={t('sync.storageDamaged')} onDismiss={dismissDamage} />;
}

function ConnectionBanner(): ReactElement | null {
  const { t } = useLocalization();
  const { outbox } = useAccountScope();
  const isOffline = useIsOffline();
  const { entries, failure, savedOfflineCount } = useStore(outbox.store);
  const count = getPendingCommands(entries).length;
  const retryAction = { label: t('common.retry'), onPress: () => outbox.sendPending() };

  if (isOffline) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        text={count > 0 ? t('sync.offlineWithPending', { count }) : t('sync.offline')}
        action={count > 0 ? retryAction : undefined}
      />
    );
  }
  if (failure && count > 0) {
    const isClockAhead = failure.code === 'clock_ahead';
    const text = isClockAhead ? t('errors.clock_ahead') : t('sync.pending', { count });
    return <Banner tone="warning" text={text} action={retryAction} />;
  }
  if (savedOfflineCount === 0) return null;
  return (
    <Banner
      tone="success"
      text={t('sync.offlineSaved', { count: savedOfflineCount })}
      onDismiss={() => outbox.clearSavedOfflineCount()}
    />
  );
}

function RefusalsBanner(): ReactElement {
  const { t } = useLocalization();
  const entries = useOutboxEntries().filter((entry) => entry.refusal);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {entries.length > 0 && (
        <Banner
          tone="error"
          text={t('sync.refused', { count: entries.length })}
          action={{ label: t('sync.review'), onPress: () => setIsOpen(true) }}
        />
      )}
      <RefusalsSheet isOpen={isOpen} entries={entries} onClose={() => setIsOpen(false)} />
    </>
  );
}
