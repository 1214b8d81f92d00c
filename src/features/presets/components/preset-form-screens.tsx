import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePresets, usePresetService } from '../hooks';
import { PresetForm } from './preset-form';

/** With the `select` parameter, the new preset becomes the selected mode. */
export function NewPresetScreen(): ReactElement {
  const presetService = usePresetService();
  const { select } = useLocalSearchParams<{ select?: string }>();
  return <PresetForm onSaved={select ? (id) => presetService.selectPreset(id) : undefined} />;
}

export function EditPresetScreen(): ReactElement {
  const { presetId } = useLocalSearchParams<{ presetId: string }>();
  const presets = usePresets();
  // Read once, so that a deletion on another device does not close the form under the user.
  const [preset] = useState(presets.find(({ id }) => id === presetId));
  return preset ? <PresetForm preset={preset} /> : <Redirect href="/presets" />;
}
