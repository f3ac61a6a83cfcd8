import { TASK_STATUS_LABELS, type TaskStatus } from '@linden/shared';

import { AppButton, Column, ModalSheet } from '@/components/ui';

import { STATUS_ICONS } from '../statusIcons';

const SELECTABLE_STATUSES = ['done', 'waiting', 'delegated', 'notNeeded'] as const;

interface StatusSheetProps {
  isOpen: boolean;
  onSelect: (status: TaskStatus) => void;
  onClose: () => void;
}

export function StatusSheet({ onSelect, ...sheetProps }: StatusSheetProps) {
  return (
    <ModalSheet title="Mark it as" {...sheetProps}>
      <Column gap={8}>
        {SELECTABLE_STATUSES.map((status) => (
          <AppButton
            key={status}
            label={TASK_STATUS_LABELS[status]}
            icon={STATUS_ICONS[status]}
            variant={status === 'done' ? 'primary' : 'secondary'}
            onPress={() => onSelect(status)}
          />
        ))}
      </Column>
    </ModalSheet>
  );
}
