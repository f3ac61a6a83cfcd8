import { fieldSchemas, findValueByLabel, type DraftKey } from '@linden/shared';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useForm } from '@/components/forms';
import { useRecords } from '@/hooks';

import { buildValueAddition } from './useValueWriter';

const SCHEMAS = { text: fieldSchemas.valueLabel };

export type CustomValueForm = ReturnType<typeof useCustomValueForm>;

export function useCustomValueForm(draftKey: DraftKey) {
  const form = useForm({
    draftKey,
    schemas: SCHEMAS,
    initialValues: { text: '' },
    quotedField: 'text',
  });
  const { text } = form.values;
  const duplicate = findValueByLabel(useRecords('value'), text);
  const [refusedText, setRefusedText] = useState<string | null>(null);

  const saveText = () =>
    form.save((fields, cache) => buildValueAddition(fields.text, cache.value), { after: 'clear' });

  async function submitText() {
    setRefusedText(duplicate ? text : null);
    if (duplicate || !(await saveText())) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`Added ${text}.`);
  }

  return {
    ...form,
    error:
      duplicate && text === refusedText
        ? `You have already chosen ${duplicate.label}.`
        : form.getError('text'),
    submitText: () => void submitText(),
    /** Adds text that was typed but not submitted. Resolves to false when that fails. */
    savePendingText: async () => !form.isDirty || saveText(),
  };
}
