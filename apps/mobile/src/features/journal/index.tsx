import type { StepOfType } from '@linden/shared';
import { StepPage } from '@/features/lessons';
import { Page } from '@/components/ui';
export function JournalScreen() {
  return <Page>{null}</Page>;
}
export function JournalEditorScreen() {
  return <Page>{null}</Page>;
}
export function JournalStep({ step }: { step: StepOfType<'journal'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
export function ExportJournalRow() {
  return null;
}
