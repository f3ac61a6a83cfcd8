import { Page } from '@/components/ui';
export function CheckInScreen() {
  return <Page>{null}</Page>;
}
export function CheckInHistoryScreen() {
  return <Page>{null}</Page>;
}
export function CheckInPrompt() {
  return null;
}
