import { Page } from '@/components/ui';
export function HelpNowScreen() {
  return <Page>{null}</Page>;
}
export function ContactEditorScreen() {
  return <Page>{null}</Page>;
}
export function SafetyPlanScreen() {
  return <Page>{null}</Page>;
}
export function SafetyPlanSectionScreen() {
  return <Page>{null}</Page>;
}
