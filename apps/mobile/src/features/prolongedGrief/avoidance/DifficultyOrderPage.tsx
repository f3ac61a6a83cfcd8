import { moveInOrder, type RecordMap, type RecordSave } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, Page, Reveal, Row, Surface } from '@/components/ui';
import { useAnnouncement, useAsyncAction, useCommit, usePageBack } from '@/hooks';
import { gaps, useAppTheme } from '@/theme';

const MOVES = [
  { label: 'Easier', icon: 'arrow-up', offset: -1 },
  { label: 'Harder', icon: 'arrow-down', offset: 1 },
] as const;

interface DifficultyOrderPageProps<Type extends 'avoidedItem' | 'approachStep'> {
  type: Type;
  /** Easiest first. */
  records: readonly RecordMap[Type][];
  onDone: () => void;
}

/** Orders records by tapping. Each move is saved at once. */
export function DifficultyOrderPage<Type extends 'avoidedItem' | 'approachStep'>({
  type,
  records,
  onDone,
}: DifficultyOrderPageProps<Type>) {
  const commit = useCommit();
  const { isLargeText } = useAppTheme();
  const [movedId, setMovedId] = useState<string | null>(null);
  const describePosition = (index: number) =>
    `${records[index]?.text}, ${index + 1} of ${records.length}`;
  useAnnouncement(movedId && describePosition(records.findIndex(({ id }) => id === movedId)));
  usePageBack(true, onDone);

  const moveRecord = useAsyncAction(async (index: number, offset: -1 | 1) => {
    const changedRecords = moveInOrder(records, index, offset, new Date().toISOString());
    await commit(
      changedRecords.map((record) => ({ operation: 'save', type, record }) as RecordSave)
    );
    setMovedId(records[index]?.id ?? null);
  });

  return (
    <Page title="Easiest first" footer={<AppButton label="Done" onPress={onDone} />}>
      <Column>
        {records.map(({ id, text }, index) => (
          <Reveal key={id} isActive={id === movedId} trigger={index}>
            <Surface {...(id === movedId && { tintName: 'violet' })}>
              <AppText variant="subheading">{`${index + 1}. ${text}`}</AppText>
              <Row wraps gap={8}>
                {MOVES.map(({ label, icon, offset }) => (
                  <AppButton
                    key={label}
                    label={label}
                    accessibilityLabel={`${label}: ${describePosition(index)}`}
                    {...(!isLargeText && { icon })}
                    variant="secondary"
                    disabled={records[index + offset] === undefined}
                    style={styles.button}
                    onPress={() => moveRecord(index, offset)}
                  />
                ))}
              </Row>
            </Surface>
          </Reveal>
        ))}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: gaps[8] } });
