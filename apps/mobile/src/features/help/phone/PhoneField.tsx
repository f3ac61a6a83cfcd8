import { MAX_LENGTH } from '@linden/shared';

import { TextField } from '@/components/ui';

// A pasted number may hold punctuation that is removed before its length is validated.
const MAX_INPUT_LENGTH = MAX_LENGTH.phone * 2;

interface PhoneFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error: string | null;
}

export function PhoneField(props: PhoneFieldProps) {
  return <TextField {...props} maxLength={MAX_INPUT_LENGTH} inputMode="tel" />;
}
