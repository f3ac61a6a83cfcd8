import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LeafMark } from '@/components/icons/LeafMark';
import { ToastHost } from '@/components/ui';
import { ProfileTheme } from '@/features/appearance';
import { useReminderRenewal } from '@/features/reminders';
import { LockGate } from '@/navigation/LockGate';
import { MainStack } from '@/navigation/MainStack';
import { RestrictedStack } from '@/navigation/RestrictedStack';
import type { Services } from '@/services/Services';
import { StoreProvider, useRecordStore } from '@/store';
import { createStyleHook } from '@/theme';

function LoadedApp() {
  useReminderRenewal();
  return (
    <LockGate>
      <MainStack />
    </LockGate>
  );
}

function AppShell({ onErased }: { onErased: () => void }) {
  const styles = useStyles();
  const status = useRecordStore((state) => state.status);
  const load = useRecordStore((state) => state.load);

  useEffect(() => {
    // A failed load is reported through status.
    void Promise.allSettled([load()]);
  }, [load]);

  useEffect(() => {
    if (status === 'erased') onErased();
  }, [status, onErased]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {status === 'loading' && (
        <View style={styles.splash}>
          <LeafMark size={96} />
        </View>
      )}
      {(status === 'failed' || status === 'migrating') && <RestrictedStack reason="startupError" />}
      {status === 'ready' && <LoadedApp />}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** The entry point supplies the services, and the safe-area insets through their context. */
export function App({ services }: { services: Services }) {
  // Remounting after Erase drops every store and every screen's state.
  const [eraseCount, setEraseCount] = useState(0);
  const handleErased = useCallback(() => setEraseCount((count) => count + 1), []);

  return (
    <StoreProvider key={eraseCount} services={services}>
      <ProfileTheme>
        <AppShell onErased={handleErased} />
      </ProfileTheme>
    </StoreProvider>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
