import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ApiFailure } from '@/shared/api';
import type { MessageKey } from '@/shared/i18n';

import { profileFieldsSchema, type ProfileFields } from './profile-schema';

export type ProfileForm = UseFormReturn<ProfileFields>;

export function useProfileForm(defaultValues: ProfileFields): ProfileForm {
  return useForm({ defaultValues, resolver: valibotResolver(profileFieldsSchema) });
}

/** Sets a refused username as that field's error, and any other failure as the form's. */
export function setSaveFailure(
  form: ProfileForm,
  { code, message }: Pick<ApiFailure, 'code' | 'message'>,
): void {
  if (code === 'username_taken' || code === 'invalid_username') {
    const messageKey: MessageKey = `errors.${code}`;
    form.setError('username', { message: messageKey }, { shouldFocus: true });
  } else {
    form.setError('root.save', { type: code, message });
  }
}
