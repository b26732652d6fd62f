import { createRequiredContext } from '@/shared/lib/context';

import type { RecordTransfer } from './record-transfer';

export const [RecordTransferContext, useRecordTransfer] =
  createRequiredContext<RecordTransfer>('RecordTransferContext');
