import { TASK_STATUS_LABELS, type TaskStatus } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppButton, Notice, Row } from '@/components/ui';

import { STATUS_ICONS } from '../statusIcons';

interface StatusCardProps {
  status: TaskStatus;
  /** True when status was changed during this visit. */
  isAnnounced: boolean;
  onChange: () => void;
  onUndo: () => void;
}

export function StatusCard({ status, isAnnounced, onChange, onUndo }: StatusCardProps) {
  return (
    <Notice
      icon={STATUS_ICONS[status]}
      message={`You marked this: ${TASK_STATUS_LABELS[status]}`}
      isAnnounced={isAnnounced}
    >
      <Row gap={8} wraps>
        <AppButton label="Change" variant="plain" onPress={onChange} style={styles.button} />
        <AppButton label="Undo" variant="plain" onPress={onUndo} style={styles.button} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
