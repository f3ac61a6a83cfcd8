import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row } from '@/components/ui';
import { useAppTheme } from '@/theme';

export function OpeningHours({ hours }: { hours: string }) {
  const { colors, isLargeText } = useAppTheme();
  return (
    <Row gap={8}>
      {!isLargeText && <Glyph name="clock-outline" color={colors.textMuted} size={20} />}
      <AppText color="textMuted" style={styles.text}>
        {hours}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
