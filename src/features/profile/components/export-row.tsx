import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useAccountScope, useIsOffline, type AccountScope } from '@/shared/account';
import { describeError, toApiFailure } from '@/shared/api';
import { Row } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { countSessionUploads, uploadPending } from '../upload-pending';

const EXPORT_FILE_NAME = 'salkim-sessions.csv';

/** Shares the server's CSV. Resolves with the number of pending sessions that it lacks. */
async function exportSessions({ adapters, api, outbox }: AccountScope): Promise<number> {
  const pendingCommands = await uploadPending(outbox);
  await adapters.sharing.shareCsv(EXPORT_FILE_NAME, await api.exportSessions());
  return countSessionUploads(pendingCommands);
}

export function ExportRow(): ReactElement {
  const { t } = useLocalization();
  const scope = useAccountScope();
  const isOffline = useIsOffline();
  const {
    data: missingCount,
    error,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => exportSessions(scope) });

  function describeProblem(): string | undefined {
    if (missingCount) return t('profile.exportIncomplete', { count: missingCount });
    if (!error) return undefined;
    if (toApiFailure(error).kind !== 'unreachable') return describeError(error, t);
    return isOffline ? t('profile.exportOffline') : undefined;
  }

  return (
    <Row
      title={t('profile.export')}
      subtitle={t(isPending ? 'profile.exporting' : 'profile.exportHint')}
      icon={Share}
      tone="shortBreak"
      error={describeProblem()}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}
