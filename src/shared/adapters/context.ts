import { createRequiredContext } from '@/shared/create-required-context';

import type { Adapters } from './types';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
