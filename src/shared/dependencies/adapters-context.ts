import { createRequiredContext } from '../lib/context';
import type { Adapters } from '../ports';

export const [AdaptersContext, useAdapters] =
  createRequiredContext<Adapters>('AdaptersContext');
