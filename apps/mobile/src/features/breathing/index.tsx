import type { StepOfType } from '@linden/shared';
import { StepPage } from '@/features/lessons';
import { Page } from '@/components/ui';
export function BreathingScreen() {
  return <Page>{null}</Page>;
}
export function BreathingStep({ step }: { step: StepOfType<'breathing'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
export function CalmNowButton() {
  return null;
}
