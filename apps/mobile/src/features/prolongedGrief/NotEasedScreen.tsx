import { isInEarlyMonths, NOT_EASED_GUIDANCE, NOT_EASED_PARTS } from '@linden/shared';

import { AppButton, AppText, Column, LinkRow, Notice, Page, RowGroup } from '@/components/ui';
import { SceneThumbnail } from '@/features/library';
import { DoctorNoteLink } from '@/features/doctorNotes';
import { useCurrentHour, useSettings } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { SupervisionAdvice } from './SupervisionAdvice';

const PART_ROUTES = [
  ['myWeek', 'MyWeek'],
  ['avoidance', 'AvoidedItems'],
] as const;

export function NotEasedScreen({ navigation }: ScreenProps<'NotEased'>) {
  const { today } = useCurrentHour();
  const [{ estimatedLossDate }] = useSettings('lossDetails');

  return (
    <Page title="When it has not eased">
      <AppText variant="prose">{NOT_EASED_GUIDANCE.introduction}</AppText>
      {isInEarlyMonths(estimatedLossDate, today) && (
        <Notice icon="timer-sand" tintName="amber" message={NOT_EASED_GUIDANCE.earlyMonths}>
          <AppButton
            label="Help for the early days"
            onPress={() => navigation.navigate('Topic', { topicId: 'earlyDays' })}
          />
        </Notice>
      )}
      <RowGroup>
        {PART_ROUTES.map(([partId, routeName]) => (
          <LinkRow
            key={partId}
            label={NOT_EASED_PARTS[partId].title}
            description={NOT_EASED_PARTS[partId].summary}
            leading={<SceneThumbnail sceneId={partId} />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
      <Column>
        <AppText>{NOT_EASED_GUIDANCE.treatment}</AppText>
        <DoctorNoteLink />
      </Column>
      <SupervisionAdvice />
    </Page>
  );
}
