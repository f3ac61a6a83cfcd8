import type { SafetyPlanItem } from '@linden/shared';

export type HelpRoutes = {
  HelpNow: undefined;
  ContactEditor: { contactId: string } | undefined;
  SafetyPlan: undefined;
  SafetyPlanSection: { section: SafetyPlanItem['section'] };
};
