import { Page } from '@/components/ui';
export function AboutYouScreen() {
  return <Page>{null}</Page>;
}
export function ImportantDateEditorScreen() {
  return <Page>{null}</Page>;
}
