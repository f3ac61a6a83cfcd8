import { summarizeRecords, type RecordLists } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row, Surface } from '@/components/ui';
import { useAppTheme } from '@/theme';

export function BackupContents({ records }: { records: RecordLists }) {
  const { colors } = useAppTheme();
  return (
    <Surface>
      {[...summarizeRecords(records), 'Your settings'].map((line) => (
        <Row key={line}>
          <Glyph name="check" color={colors.primaryText} />
          <AppText style={styles.label}>{line}</AppText>
        </Row>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
