import { MAX_LENGTH } from '@linden/shared';
import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui';

export function ActionTextField(
  props: Omit<ComponentProps<typeof TextField>, 'label' | 'maxLength'>
) {
  return (
    <TextField
      label="One small action"
      maxLength={MAX_LENGTH.actionText}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...props}
    />
  );
}
