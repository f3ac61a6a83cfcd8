import type { StepOfType } from '@linden/shared';
import { StepPage } from '@/features/lessons';
import { Page } from '@/components/ui';
export function SavedThoughtsScreen() {
  return <Page>{null}</Page>;
}
export function UnhookStep({ step }: { step: StepOfType<'unhook'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
