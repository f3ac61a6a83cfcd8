export type CompanionRoutes = {
  AboutYou: undefined;
  ImportantDateEditor: { importantDateId: string } | undefined;
};
