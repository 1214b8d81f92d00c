import { Redirect } from 'expo-router';
import { use, type ReactElement } from 'react';

import { AccountRuntimeContext } from './account-layout';

/** The router ignores a redirect to a protected route, so the target depends on the sign-in. */
export function NotFoundRedirect(): ReactElement {
  return <Redirect href={use(AccountRuntimeContext) ? '/' : '/sign-in'} />;
}
