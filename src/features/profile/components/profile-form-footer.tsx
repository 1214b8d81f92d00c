import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { describeFailure } from '@/shared/api';
import { Banner, Button } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { ProfileFields } from '../profile-schema';
import type { ProfileForm } from '../use-profile-form';

interface ProfileFormFooterProps {
  form: ProfileForm;
  submitLabel: string;
  onSubmit(fields: ProfileFields): Promise<void>;
}

/** The submit button, under the failure of the last attempt. */
export function ProfileFormFooter({
  form,
  submitLabel,
  onSubmit,
}: ProfileFormFooterProps): ReactElement {
  const { t } = useLocalization();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failure = errors.root?.save;

  return (
    <>
      {failure && (
        <Banner
          tone="error"
          text={describeFailure({ code: String(failure.type), message: failure.message ?? '' }, t)}
        />
      )}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
}
