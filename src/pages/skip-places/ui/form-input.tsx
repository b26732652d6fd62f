import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';

import { Text, TextInput } from '@/shared/ui';

import type { PlaceFormValues } from '../model/place-form';
import { FieldError } from './field-error';

type TextFieldName = 'label' | 'radiusM' | 'validFrom' | 'validTo';

interface FormInputProps extends TextInputProps {
  name: TextFieldName;
  label: string;
}

export function FormInput({
  name,
  label,
  className = '',
  ...props
}: FormInputProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PlaceFormValues, TextFieldName>({ name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused
    ? 'border-foreground'
    : 'border-separator-strong';
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      enterKeyHint="done"
      className={`rounded-control border px-3 ${fieldState.invalid ? 'border-danger' : validBorder} ${className}`}
      {...props}
    />
  );
}

export function LabeledInput(props: FormInputProps) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden size="footnote" weight="semibold">
        {props.label}
      </Text>
      <FormInput {...props} />
      <FieldError name={props.name} />
    </View>
  );
}
