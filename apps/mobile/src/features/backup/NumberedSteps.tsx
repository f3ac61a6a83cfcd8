import { View } from 'react-native';

import { AppText, Row, RowGroup } from '@/components/ui';
import { createStyleHook, radii, gaps } from '@/theme';

export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <Row key={step} accessible style={styles.row}>
          <View style={styles.number}>
            <AppText variant="bodyStrong" color="primaryText" maxScale={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </Row>
      ))}
    </RowGroup>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    padding: gaps[16],
  },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flexShrink: 1 },
}));
