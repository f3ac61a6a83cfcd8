import { ContactEditorScreen, SafetyPlanScreen, SafetyPlanSectionScreen } from '@/features/help';

import { Stack } from '../Stack';

export const helpScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ContactEditor"
      getComponent={() => ContactEditorScreen}
      getId={({ params }) => params?.contactId}
    />
    <Stack.Screen name="SafetyPlan" getComponent={() => SafetyPlanScreen} />
    <Stack.Screen name="SafetyPlanSection" getComponent={() => SafetyPlanSectionScreen} />
  </Stack.Group>
);
