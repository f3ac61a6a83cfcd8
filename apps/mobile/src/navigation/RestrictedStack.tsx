import { LockScreen } from '@/features/lock';
import { StartupScreen } from '@/features/recovery';
import { AccessModeContext } from '@/hooks';

import { BaseStack, ThemedNavigationContainer } from './BaseStack';
import { Stack } from './Stack';
import { useHandOverState } from './useHandOverState';

/** Has no route to any private screen. A doctor's note shows only if she has just handed it over. */
export function RestrictedStack({ reason }: { reason: 'locked' | 'startupError' }) {
  const initialState = useHandOverState();
  return (
    <AccessModeContext value="restricted">
      <ThemedNavigationContainer initialState={initialState}>
        <BaseStack>
          {reason === 'locked' ? (
            <Stack.Screen name="Lock" component={LockScreen} />
          ) : (
            <Stack.Screen name="StartupError" component={StartupScreen} />
          )}
        </BaseStack>
      </ThemedNavigationContainer>
    </AccessModeContext>
  );
}
