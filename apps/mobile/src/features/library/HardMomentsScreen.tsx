import { getPiece, HARD_MOMENTS, LESSONS, type LessonId } from '@linden/shared';

import { LinkRow, Page, RowGroup, TitledSection } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { PieceList } from './PieceList';
import { GlyphThumbnail } from './SceneThumbnail';

/** The tools follow the group's moments, which puts each within two taps of Home. */
const GROUPS: Record<LessonId, { title: string; toolIds: string[] }> = {
  L1: { title: 'When it hits', toolIds: ['nights'] },
  L2: { title: 'When thoughts go round', toolIds: ['leaf'] },
  L3: { title: 'Days and choices', toolIds: [] },
  L4: { title: 'When you are hard on yourself', toolIds: [] },
  L5: { title: 'When it aches', toolIds: ['makingRoom', 'whatHelps'] },
};

export function HardMomentsScreen({ navigation }: ScreenProps<'HardMoments'>) {
  return (
    <Page title="Hard moments">
      {LESSONS.map(({ id }) => (
        <TitledSection key={id} title={GROUPS[id].title}>
          <PieceList
            pieces={[
              ...HARD_MOMENTS.filter((moment) => moment.lessonId === id),
              ...GROUPS[id].toolIds.map(getPiece),
            ]}
          />
        </TitledSection>
      ))}
      <TitledSection title="Something else">
        <RowGroup>
          <LinkRow
            leading={<GlyphThumbnail icon="magnify" tintName="sky" />}
            label="Find support"
            onPress={() => navigation.navigate('FindSupport')}
          />
        </RowGroup>
      </TitledSection>
    </Page>
  );
}
