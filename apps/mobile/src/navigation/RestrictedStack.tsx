import { LockScreen } from '@/features/lock';
import { StartupScreen } from '@/features/recovery';
import { AccessModeContext } from '@/hooks';

import { BaseStack, ThemedNavigationContainer } from './BaseStack';
import { Stack } from './Stack';

/** Has no route to any private screen. */
export function RestrictedStack({ reason }: { reason: 'locked' | 'startupError' }) {
  return (
    <AccessModeContext value="restricted">
      <ThemedNavigationContainer>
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
