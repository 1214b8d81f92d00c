import { createRequiredContext } from '@/shared/create-required-context';

import type { AuthService } from './auth-service';

export const [AuthContext, useAuth] = createRequiredContext<AuthService>('AuthContext');
