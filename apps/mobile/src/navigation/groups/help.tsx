import {
  ContactEditorScreen,
  NumberSourcesScreen,
  PlanItemEditorScreen,
  SafetyPlanScreen,
  SafetyPlanSectionScreen,
} from '@/features/help';

import { Stack } from '../Stack';

export const helpScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ContactEditor"
      getComponent={() => ContactEditorScreen}
      getId={({ params }) => params?.contactId ?? 'new'}
    />
    <Stack.Screen name="SafetyPlan" getComponent={() => SafetyPlanScreen} />
    <Stack.Screen name="SafetyPlanSection" getComponent={() => SafetyPlanSectionScreen} />
    <Stack.Screen name="PlanItemEditor" getComponent={() => PlanItemEditorScreen} />
    <Stack.Screen name="NumberSources" getComponent={() => NumberSourcesScreen} />
  </Stack.Group>
);
