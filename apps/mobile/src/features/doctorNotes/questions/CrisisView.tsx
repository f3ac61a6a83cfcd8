import { DOCTOR_NOTE_GUIDANCE } from '@linden/shared';

import { AppText, Column } from '@/components/ui';
import { CrisisLines } from '@/features/help';

import { QuestionHeading } from './QuestionHeading';

export function CrisisView() {
  return (
    <Column gap={16}>
      <QuestionHeading text={DOCTOR_NOTE_GUIDANCE.crisis} />
      <CrisisLines showsEmergencyNumber />
      <AppText variant="prose">{DOCTOR_NOTE_GUIDANCE.crisisDetail}</AppText>
    </Column>
  );
}
