import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useIsLocked, type ToastAction } from '@/hooks';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppButton } from './AppButton';
import { AppText } from './AppText';

type ToastContentProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastContent({ text1, props: { action } }: ToastContentProps) {
  const styles = useStyles();
  const { isDark } = useAppTheme();
  // An action could change a record.
  if (useIsLocked() && action) return null;

  function handleAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <AppText
        variant="bodyStrong"
        color={isDark ? 'text' : 'page'}
        maxScale={1.6}
        style={styles.message}
      >
        {text1}
      </AppText>
      {action && <AppButton label={action.label} variant="secondary" onPress={handleAction} />}
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  info: (params: ToastContentProps) => params.isVisible && <ToastContent {...params} />,
};

/** Shows toasts below the header, so that they never cover Help now. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { reduceMotion } = useAppTheme();
  return (
    <Toast
      type="info"
      config={toastConfig}
      swipeable={false}
      topOffset={insets.top + layoutMetrics.headerHeight}
      animationConfig={{ type: 'timing', duration: reduceMotion ? 0 : 200 }}
    />
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  toast: {
    width: '90%',
    maxWidth: layoutMetrics.maxContentWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gaps[12],
    paddingHorizontal: gaps[16],
    paddingVertical: gaps[12],
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: isDark ? colors.divider : colors.text,
    pointerEvents: 'box-none',
  },
  message: { flexGrow: 1, flexBasis: 160 },
}));
