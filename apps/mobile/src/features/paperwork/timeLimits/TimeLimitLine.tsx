import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row } from '@/components/ui';
import { useAppTheme, type TextVariant } from '@/theme';

export function TimeLimitLine({ text, variant }: { text: string; variant: TextVariant }) {
  const { tints, isLargeText } = useAppTheme();
  return (
    <Row gap={8} style={styles.row}>
      {!isLargeText && <Glyph name="clock-outline" color={tints.amber.foreground} size={22} />}
      <AppText variant={variant} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, text: { flex: 1 } });
