import {
  AboutYouQuestionsScreen,
  AboutYouScreen,
  DayPlanScreen,
  ImportantDateEditorScreen,
  ImportantDayScreen,
} from '@/features/aboutYou';
import { SmallerActionScreen } from '@/features/values';
import { EarlierNotesScreen, WeeklyNoteScreen } from '@/features/weeklyNotes';

import { Stack } from '../Stack';

export const companionScreens = (
  <Stack.Group>
    <Stack.Screen name="AboutYou" getComponent={() => AboutYouScreen} />
    <Stack.Screen name="AboutYouQuestions" getComponent={() => AboutYouQuestionsScreen} />
    <Stack.Screen name="ImportantDateEditor" getComponent={() => ImportantDateEditorScreen} />
    <Stack.Screen name="ImportantDay" getComponent={() => ImportantDayScreen} />
    <Stack.Screen name="DayPlan" getComponent={() => DayPlanScreen} />
    <Stack.Screen name="SmallerAction" getComponent={() => SmallerActionScreen} />
    <Stack.Screen name="WeeklyNote" getComponent={() => WeeklyNoteScreen} />
    <Stack.Screen name="EarlierNotes" getComponent={() => EarlierNotesScreen} />
  </Stack.Group>
);
