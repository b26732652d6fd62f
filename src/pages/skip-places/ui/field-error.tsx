import ceil from 'lodash/ceil';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_LABEL_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  type SkipPlaceErrorCode,
} from '@/entities/skip-place';
import { useLocale } from '@/shared/i18n';
import { Text } from '@/shared/ui';

import type { PlaceFormValues } from '../model/place-form';

export function FieldError({ name }: { name: keyof PlaceFormValues }) {
  const { t } = useTranslation('places');
  const { distanceUnit } = useLocale();
  const errorCode = useFormState<PlaceFormValues>({ name }).errors[name]
    ?.message as SkipPlaceErrorCode | undefined;
  if (!errorCode) return null;
  return (
    <Text role="alert" size="footnote" color="danger">
      {t(`errors.${errorCode}`, {
        maxLength: MAX_LABEL_LENGTH,
        minRadius: ceil(MIN_RADIUS_M / distanceUnit.meters, 1),
        maxRadius: Math.floor(MAX_RADIUS_M / distanceUnit.meters),
        unit: distanceUnit.symbol,
      })}
    </Text>
  );
}
