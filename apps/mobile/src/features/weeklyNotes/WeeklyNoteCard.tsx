import type { LocalDate, WeeklyNote } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { HeroCard, LinkCard } from '@/components/cards';
import { AppText } from '@/components/ui';
import { SceneThumbnail } from '@/features/library';

import { useNextStep } from './useNextStep';
import { useWeeklyNote } from './useWeeklyNote';

const CAPTION = "This week's note";

function NoteThumbnail({ note }: { note: WeeklyNote }) {
  return <SceneThumbnail sceneId={useNextStep(note).sceneId} />;
}

export function WeeklyNoteCard({ today, isHero }: { today: LocalDate; isHero: boolean }) {
  const navigation = useNavigation();
  const note = useWeeklyNote(today);
  if (!note) return null;

  const cardProps = {
    caption: CAPTION,
    title: note.title,
    onPress: () => navigation.navigate('WeeklyNote', { noteId: note.id }),
  };
  if (!isHero) return <LinkCard {...cardProps} thumbnail={<NoteThumbnail note={note} />} />;

  return (
    <HeroCard
      {...cardProps}
      buttonText="Open"
      accessibilityLabel={`${CAPTION}: ${note.title}. Open`}
    >
      <AppText variant="footnote" color="onHero">
        A minute to read or hear
      </AppText>
    </HeroCard>
  );
}
