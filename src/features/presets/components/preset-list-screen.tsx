import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/features/sync';
import { describeError, type Preset } from '@/shared/api';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  Skeleton,
  useToast,
} from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { useScreenQuery } from '@/shared/query';
import { radius, spacing } from '@/shared/theme';

import { usePresets, usePresetService } from '../hooks';
import { MAX_PRESET_COUNT } from '../preset-fields';
import { PresetOptionsSheet } from './preset-options-sheet';
import { ReorderablePresets } from './reorderable-presets';

const CARD_HEIGHT = 98;

export function PresetListScreen(): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const { query } = usePresetService();
  const { data, error } = useScreenQuery(query.options);
  const presets = usePresets();
  const [optionsPreset, setOptionsPreset] = useState<Preset | null>(null);

  function openNewForm(): void {
    if (presets.length < MAX_PRESET_COUNT) router.navigate('/presets/new');
    else showToast({ message: t('errors.preset_limit'), tone: 'warning' });
  }

  function renderContent(): ReactElement {
    if (presets.length > 0) return <ReorderablePresets onOpenOptions={setOptionsPreset} />;
    if (data) {
      return (
        <EmptyState
          illustration="timer"
          title={t('presets.emptyTitle')}
          text={t('presets.emptyText')}
          action={{ label: t('common.create'), icon: Plus, onPress: openNewForm }}
        />
      );
    }
    if (error) return <ErrorState message={describeError(error, t)} onRetry={query.invalidate} />;
    return (
      <View accessible aria-label={t('common.loading')} style={styles.skeletons}>
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
      </View>
    );
  }

  return (
    <>
      <Screen
        hasBackButton
        title={t('presets.title')}
        action={<IconButton icon={Plus} label={t('presets.newTitle')} onPress={openNewForm} />}
        banner={<SyncBanner />}
        layout={presets.length > 0 ? 'list' : 'scroll'}
        onRefresh={query.invalidate}
      >
        {renderContent()}
      </Screen>
      {optionsPreset && (
        <PresetOptionsSheet preset={optionsPreset} onClosed={() => setOptionsPreset(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.md } });
