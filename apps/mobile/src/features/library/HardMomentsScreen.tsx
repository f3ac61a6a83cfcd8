import { HARD_MOMENTS, LESSONS, type LessonId } from '@linden/shared';

import { LinkRow, Page, RowGroup, TitledSection } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { PracticeRow } from './PracticeRow';

const GROUP_TITLES: Record<LessonId, string> = {
  L1: 'When it hits',
  L2: 'When thoughts go round',
  L3: 'Days and choices',
  L4: 'When you are hard on yourself',
  L5: 'When it aches',
};

export function HardMomentsScreen({ navigation }: ScreenProps<'HardMoments'>) {
  return (
    <Page title="Hard moments">
      <RowGroup>
        <LinkRow
          icon="weather-night"
          tintName="violet"
          label="Nights"
          onPress={() => navigation.navigate('Nights')}
        />
        <LinkRow
          icon="heart-outline"
          tintName="rose"
          label="What helps me"
          onPress={() => navigation.navigate('WhatHelps')}
        />
        <LinkRow
          icon="magnify"
          tintName="sky"
          label="Find support"
          onPress={() => navigation.navigate('FindSupport')}
        />
      </RowGroup>
      {LESSONS.map(({ id }) => (
        <TitledSection key={id} title={GROUP_TITLES[id]}>
          <RowGroup>
            {HARD_MOMENTS.filter((moment) => moment.lessonId === id).map((moment) => (
              <PracticeRow key={moment.id} practice={moment} description={moment.summary} />
            ))}
          </RowGroup>
        </TitledSection>
      ))}
    </Page>
  );
}
