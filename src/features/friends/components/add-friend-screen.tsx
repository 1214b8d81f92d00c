import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { SyncBanner } from '@/features/sync';
import { useAccountScope } from '@/shared/account';
import { describeError, toApiFailure } from '@/shared/api';
import { Button, EmptyState, Screen, TextField } from '@/shared/components';
import { useLocalization, type MessageKey } from '@/shared/i18n';
import { usernameSchema } from '@/shared/text-input';

import { SearchResultCard } from './search-result-card';
import { ShareUsernameCard } from './share-username-card';

const searchSchema = v.object({ username: usernameSchema });

export function AddFriendScreen(): ReactElement {
  const { t } = useLocalization();
  const { api } = useAccountScope();
  const search = useMutation({ mutationFn: (username: string) => api.findUser(username) });
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(searchSchema),
    defaultValues: { username: '' },
  });
  const { field, fieldState } = useController({ control, name: 'username' });
  const isNotFound = search.isError && toApiFailure(search.error).code === 'user_not_found';

  const submitSearch = handleSubmit(({ username }) => {
    Keyboard.dismiss();
    search.mutate(username);
  });

  function getFieldError(): string | undefined {
    if (fieldState.error) return t(fieldState.error.message as MessageKey);
    return search.isError && !isNotFound ? describeError(search.error, t) : undefined;
  }

  return (
    <Screen title={t('friends.addFriend')} hasBackButton banner={<SyncBanner />}>
      <TextField
        label={t('friends.username')}
        prefix="@"
        hint={t('friends.usernameHint')}
        error={getFieldError()}
        value={field.value}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(text) => {
          field.onChange(text);
          search.reset();
        }}
        onSubmitEditing={() => void submitSearch()}
      />
      <Button
        label={t('friends.search')}
        icon={Search}
        variant={search.data ? 'secondary' : 'primary'}
        isLoading={search.isPending}
        onPress={() => void submitSearch()}
      />
      {search.data && <SearchResultCard key={formState.submitCount} user={search.data.user} />}
      {isNotFound && (
        <EmptyState
          illustration="search"
          title={t('errors.user_not_found')}
          text={t('friends.notFoundText')}
        />
      )}
      <ShareUsernameCard />
    </Screen>
  );
}
