import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { Row, SegmentedControl } from '@/shared/components';
import { LANGUAGE_NAMES, LANGUAGES, useLocalization } from '@/shared/i18n';

import { useProfileService } from '../hooks';
import { RowControl } from './row-control';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactElement {
  const { language, t } = useLocalization();
  const profileService = useProfileService();

  return (
    <Row
      title={t('profile.language')}
      icon={Languages}
      tone="longBreak"
      trailing={
        <RowControl>
          <SegmentedControl
            label={t('profile.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => profileService.setLanguage(value)}
          />
        </RowControl>
      }
    />
  );
}
