import { findValueByLabel } from '@linden/shared';
import { useState } from 'react';

import { ChoiceChip } from '@/components/ui';
import { useAsyncAction, useRecords } from '@/hooks';
import { useServices } from '@/store';

import { DeleteValueDialog } from './DeleteValueDialog';
import { useValueWriter } from './useValueWriter';

/** Selecting stores the value. Deselecting deletes it, after confirmation if it has actions. */
export function ValueChip({ label, onDeselect }: { label: string; onDeselect: () => void }) {
  const { repository } = useServices();
  const { addValue, deleteValue } = useValueWriter();
  const value = findValueByLabel(useRecords('value'), label);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const toggleValue = useAsyncAction(async () => {
    if (!value) return addValue(label);

    onDeselect();
    if ((await repository.action.count({ valueId: value.id }, 1)) > 0) {
      setIsDialogOpen(true);
    } else {
      await deleteValue(value);
    }
  });

  return (
    <>
      <ChoiceChip
        role="checkbox"
        label={label}
        isSelected={value !== undefined}
        onPress={toggleValue}
      />
      {value && (
        <DeleteValueDialog
          value={value}
          isOpen={isDialogOpen}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
