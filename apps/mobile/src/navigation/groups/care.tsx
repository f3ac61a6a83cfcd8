import { DoctorNoteScreen, DoctorNotesScreen, DoctorQuestionsScreen } from '@/features/doctorNotes';
import {
  ApproachAttemptScreen,
  ApproachStepEditorScreen,
  AvoidedItemEditorScreen,
  AvoidedItemScreen,
  AvoidedItemsScreen,
  MyWeekScreen,
  NotEasedGuideScreen,
  NotEasedScreen,
  WeekItemEditorScreen,
} from '@/features/prolongedGrief';

import { Stack } from '../Stack';

export const careScreens = (
  <Stack.Group>
    <Stack.Screen name="DoctorNotes" getComponent={() => DoctorNotesScreen} />
    <Stack.Screen name="DoctorNote" getComponent={() => DoctorNoteScreen} />
    <Stack.Screen name="DoctorQuestions" getComponent={() => DoctorQuestionsScreen} />
    <Stack.Screen name="NotEased" getComponent={() => NotEasedScreen} />
    <Stack.Screen name="NotEasedGuide" getComponent={() => NotEasedGuideScreen} />
    <Stack.Screen name="MyWeek" getComponent={() => MyWeekScreen} />
    <Stack.Screen name="WeekItemEditor" getComponent={() => WeekItemEditorScreen} />
    <Stack.Screen name="AvoidedItems" getComponent={() => AvoidedItemsScreen} />
    <Stack.Screen name="AvoidedItem" getComponent={() => AvoidedItemScreen} />
    <Stack.Screen name="AvoidedItemEditor" getComponent={() => AvoidedItemEditorScreen} />
    <Stack.Screen name="ApproachStepEditor" getComponent={() => ApproachStepEditorScreen} />
    <Stack.Screen name="ApproachAttempt" getComponent={() => ApproachAttemptScreen} />
  </Stack.Group>
);
