import { useNavigationState, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { LeafMark } from '@/components/icons/LeafMark';
import { useCloseScreen } from '@/hooks';
import { layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { HEADER_MAX_SCALE, HelpNowButton } from './HelpNowButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { useIsPageCramped } from './useIsPageCramped';

export const PageHeader = memo(function PageHeader({ backLabel }: { backLabel: string }) {
  const { colors } = useAppTheme();
  const closeScreen = useCloseScreen();
  const isCramped = useIsPageCramped();
  const route = useRoute();
  const hasBackButton = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key
  );

  return (
    <Row
      style={[styles.header, isCramped && [styles.crampedHeader, { borderColor: colors.divider }]]}
    >
      {hasBackButton ? (
        <Touchable accessibilityLabel={backLabel} onPress={closeScreen} style={styles.back}>
          <Glyph name="chevron-left" color={colors.primaryText} size={32} />
          <AppText variant="subheading" color="primaryText" maxScale={HEADER_MAX_SCALE}>
            {backLabel}
          </AppText>
        </Touchable>
      ) : (
        <Row gap={4}>
          <LeafMark size={32} />
          <AppText variant="heading" color="primaryText" maxScale={1.1}>
            Linden
          </AppText>
        </Row>
      )}
      {route.name !== 'HelpNow' && <HelpNowButton />}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: {
    height: layoutMetrics.headerHeight,
    justifyContent: 'space-between',
    paddingHorizontal: layoutMetrics.gutter,
  },
  crampedHeader: { height: layoutMetrics.touchTarget + gaps[8], borderBottomWidth: 1 },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -gaps[8],
    paddingRight: gaps[8],
  },
});
