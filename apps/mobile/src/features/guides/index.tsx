import type { StepOfType } from '@linden/shared';
import { StepPage } from '@/features/lessons';
import { Page } from '@/components/ui';
export function PracticeScreen() {
  return <Page>{null}</Page>;
}
export function ReadingScreen() {
  return <Page>{null}</Page>;
}
export function ReadStep({ step }: { step: StepOfType<'read'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
export function AudioStep({ step }: { step: StepOfType<'audio' | 'bodyScan'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
export function MakingRoomStep({ step }: { step: StepOfType<'makingRoom'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
