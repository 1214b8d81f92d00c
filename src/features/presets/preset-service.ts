import { QueryObserver, replaceEqualDeep } from '@tanstack/react-query';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import { presetSchema, type Preset, type PresetFields } from '@/shared/api';
import { getPendingCommands } from '@/shared/outbox';
import { createStoredQuery, type StoredQuery } from '@/shared/query';
import type { RecordFormat } from '@/shared/storage';

import { MAX_PRESET_COUNT } from './preset-fields';
import { applyCommand, listPresets, type ListedPreset } from './preset-list';

const SELECTION_RECORD_NAME = 'selectedPreset';
const SELECTION_FORMAT: RecordFormat<string | null> = {
  version: 1,
  schema: v.nullable(v.string()),
};

interface PresetState {
  /** The server's list with the outbox's commands applied. */
  presets: ListedPreset[];
  /** Null for Pomodoro. It can name a preset that no longer exists. */
  selectedPresetId: string | null;
}

/** The account's presets, and which mode is selected on this device. */
export class PresetService {
  readonly store;
  readonly query: StoredQuery<Preset[]>;

  constructor(private readonly scope: AccountScope) {
    this.query = createStoredQuery(scope, {
      queryKey: ['presets'],
      format: { version: 1, schema: v.array(presetSchema) },
      fetchData: async () => (await scope.api.listPresets()).presets,
    });
    this.store = createStore<PresetState>(() => ({
      presets: [],
      selectedPresetId: scope.records.read(SELECTION_RECORD_NAME, SELECTION_FORMAT) ?? null,
    }));
  }

  start(): Unsubscribe {
    const { outbox, queryClient } = this.scope;
    // Pulled at start and on foreground. Screens that show the list add the periodic refresh.
    const observer = new QueryObserver(queryClient, {
      ...this.query.options,
      refetchInterval: false,
    });
    const subscriptions = [
      observer.subscribe(() => this.derivePresets()),
      outbox.store.subscribe(() => this.derivePresets()),
      outbox.onAcknowledged(
        ['createPreset', 'updatePreset', 'deletePreset', 'reorderPresets'],
        ({ command }) => {
          this.query.setData(applyCommand(this.query.getData() ?? [], command));
          void this.query.invalidate();
        },
      ),
    ];
    this.derivePresets();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /**
   * Updates `presetId`, or creates a preset when it is absent or another device has deleted it.
   * Returns the saved preset's id, or null when a creation would exceed `MAX_PRESET_COUNT`.
   */
  savePreset(fields: PresetFields, presetId?: string): string | null {
    const { outbox, adapters } = this.scope;
    const { presets } = this.store.getState();
    const existing = presets.find(({ id }) => id === presetId);
    if (!existing && presets.length >= MAX_PRESET_COUNT) return null;
    const preset = { ...fields, id: existing?.id ?? adapters.createUuid() };
    outbox.enqueue({ type: existing ? 'updatePreset' : 'createPreset', preset });
    return preset.id;
  }

  deletePreset(presetId: string): void {
    this.scope.outbox.enqueue({ type: 'deletePreset', presetId });
  }

  movePreset(fromIndex: number, toIndex: number): void {
    const presetIds = this.store.getState().presets.map(({ id }) => id);
    presetIds.splice(toIndex, 0, ...presetIds.splice(fromIndex, 1));
    this.scope.outbox.enqueue({ type: 'reorderPresets', presetIds });
  }

  selectPreset(selectedPresetId: string | null): void {
    this.scope.records.write(SELECTION_RECORD_NAME, SELECTION_FORMAT, selectedPresetId);
    this.store.setState({ selectedPresetId });
  }

  private derivePresets(): void {
    const pendingCommands = getPendingCommands(this.scope.outbox.getEntries());
    const presets = listPresets(this.query.getData() ?? [], pendingCommands);
    this.store.setState((state) => ({ presets: replaceEqualDeep(state.presets, presets) }));
  }
}
