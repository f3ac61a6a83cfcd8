import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { useIsLocked } from '@/hooks';
import { dismissAllToasts, dismissToast, useActiveToasts, type ActiveToast } from '@/hooks/toast';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { useToastHeight, useToastTop } from './ToastSpacer';

function ToastContent({ id, message, action }: ActiveToast) {
  const styles = useStyles();
  const { isDark } = useAppTheme();
  // An action could change a record.
  if (useIsLocked() && action) return null;

  function handleAction() {
    dismissToast(id);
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
        {message}
      </AppText>
      {action && <AppButton label={action.label} variant="secondary" onPress={handleAction} />}
    </View>
  );
}

function ToastList() {
  const styles = useStyles();
  useEffect(() => () => useToastHeight.setState(0), []);
  return (
    <View
      style={styles.list}
      onLayout={(event) => useToastHeight.setState(event.nativeEvent.layout.height)}
    >
      {useActiveToasts().map((toast) => (
        <ToastContent key={toast.id} {...toast} />
      ))}
    </View>
  );
}

/** The library shows one toast at a time, so that one holds the whole list. */
const toastConfig: ToastConfig = { info: () => <ToastList /> };

function ToastOverlay() {
  const toastTop = useToastTop();
  const { reduceMotion } = useAppTheme();

  useEffect(() => Toast.show({ type: 'info', autoHide: false }), []);

  return (
    <Toast
      type="info"
      config={toastConfig}
      swipeable={false}
      topOffset={toastTop}
      animationConfig={{ type: 'timing', duration: reduceMotion ? 0 : 200 }}
    />
  );
}

/** The mounted hosts, oldest first. A sheet covers the app's host, and so mounts its own. */
const useHostIds = create<string[]>(() => []);

function registerHost(hostId: string) {
  useHostIds.setState((hostIds) => [...hostIds, hostId], true);
  return () => {
    useHostIds.setState((hostIds) => hostIds.filter((id) => id !== hostId), true);
    if (useHostIds.getState().length === 0) dismissAllToasts();
  };
}

/** Shows toasts below the header, so that they never cover Help now. */
export function ToastHost() {
  const hostId = useId();
  const hasToasts = useActiveToasts((toasts) => toasts.length > 0);
  const isShowing = useHostIds((hostIds) => hasToasts && hostIds.at(-1) === hostId);

  useEffect(() => registerHost(hostId), [hostId]);

  return isShowing && <ToastOverlay />;
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  list: {
    width: '90%',
    maxWidth: layoutMetrics.maxContentWidth,
    gap: gaps[8],
    pointerEvents: 'box-none',
  },
  toast: {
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
