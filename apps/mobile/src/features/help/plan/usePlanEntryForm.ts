import { getFieldError, isBlank } from '@linden/shared';
import { useState } from 'react';

import { useRecoverableText } from '@/hooks';

import type { PlanEntry } from './usePlanSection';

export function usePlanEntryForm(addItem: (entry: PlanEntry) => Promise<void>) {
  const [text, setText] = useRecoverableText('safetyPlanItem-new', '');
  const [phone, setPhone] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = {
    text: getFieldError('safetyPlanText', text),
    phone: isBlank(phone) ? null : getFieldError('phone', phone),
  };

  /** Resolves to false when the input is invalid. */
  async function submitEntry(): Promise<boolean> {
    const isValid = errors.text === null && errors.phone === null;
    setIsSubmitted(!isValid);
    if (isValid) {
      await addItem({ text, phone: isBlank(phone) ? null : phone });
      setText('');
      setPhone('');
    }
    return isValid;
  }

  return {
    text,
    setText,
    phone,
    setPhone,
    errors: isSubmitted ? errors : { text: null, phone: null },
    hasInput: !isBlank(text + phone),
    submitEntry,
  };
}
