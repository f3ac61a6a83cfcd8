export type CompanionRoutes = {
  AboutYou: undefined;
  AboutYouQuestions: undefined;
  ImportantDateEditor: { importantDateId: string } | undefined;
  ImportantDay: { importantDateId: string };
  DayPlan: { importantDateId: string };
  SmallerAction: { actionId: string };
  WeeklyNote: { noteId: string };
  EarlierNotes: undefined;
};
