import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppButton, LinkRow, Row, RowGroup } from '@/components/ui';
import { createStyleHook, useAppTheme } from '@/theme';

const MIN_WINDOW_WIDTH_FOR_ROW = 355;

export const CheckInPrompt = memo(function CheckInPrompt({
  hasCheckedInToday,
}: {
  hasCheckedInToday: boolean;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText, textScale } = useAppTheme();
  const { width } = useWindowDimensions();
  const isStacked = isLargeText || width < MIN_WINDOW_WIDTH_FOR_ROW * textScale;

  return (
    <RowGroup>
      <Row wraps style={styles.row}>
        <View style={isStacked ? styles.fullWidth : styles.remainingWidth}>
          <LinkRow
            icon={hasCheckedInToday ? 'check' : 'weather-partly-cloudy'}
            tintName="sky"
            label="Check in"
            description={hasCheckedInToday ? 'Saved for today' : 'How is today?'}
            onPress={() => navigation.navigate('CheckIn')}
          />
        </View>
        <AppButton
          label="History"
          variant="plain"
          style={isStacked ? styles.historyBelow : styles.historyBeside}
          onPress={() => navigation.navigate('CheckInHistory')}
        />
      </Row>
    </RowGroup>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: 0 },
  fullWidth: { width: '100%' },
  remainingWidth: { flex: 1 },
  historyBelow: { width: '100%', borderRadius: 0, borderTopWidth: 1, borderColor: colors.divider },
  historyBeside: { borderRadius: 0, borderLeftWidth: 1, borderColor: colors.divider },
}));
