import type { SafetyPlanItem } from '@linden/shared';

export type HelpRoutes = {
  /** Open with useOpenHelpNow. A new visitId resets the page. */
  HelpNow: { visitId: string };
  SupportServices: undefined;
  NumberSources: undefined;
  ContactEditor: { contactId: string } | undefined;
  SafetyPlan: undefined;
  SafetyPlanSection: { section: SafetyPlanItem['section'] };
  PlanItemEditor: { itemId: string };
};
