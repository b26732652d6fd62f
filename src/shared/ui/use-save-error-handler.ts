import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './toast';

/** Returns a rejection handler that tells the user that a change was not saved. */
export function useSaveErrorHandler(): () => void {
  const { t } = useTranslation();
  return useCallback(() => showToast(t('saveFailed'), { isError: true }), [t]);
}
