import type { StepOfType } from '@linden/shared';
import { StepPage } from '@/features/lessons';
import { Page } from '@/components/ui';
export { JournalScreen } from './JournalScreen';
export function JournalEditorScreen() {
  return <Page>{null}</Page>;
}
export function JournalStep({ step }: { step: StepOfType<'journal'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
export function ExportJournalRow() {
  return null;
}
