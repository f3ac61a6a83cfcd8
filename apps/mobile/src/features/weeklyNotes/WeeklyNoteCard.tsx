import type { LocalDate, WeeklyNote } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { HeroCard, LinkCard } from '@/components/cards';
import { AppText } from '@/components/ui';

import { useWeeklyNote } from './useWeeklyNote';

const CAPTION = "This week's note";
const DETAIL = 'A minute to read or hear';

const NoteLink = memo(function NoteLink({ note, isHero }: { note: WeeklyNote; isHero: boolean }) {
  const navigation = useNavigation();
  const cardProps = {
    caption: CAPTION,
    title: note.title,
    onPress: () => navigation.navigate('WeeklyNote', { noteId: note.id }),
  };
  if (!isHero) return <LinkCard {...cardProps} icon="email-outline" />;

  return (
    <HeroCard
      {...cardProps}
      buttonText="Open"
      accessibilityLabel={`${CAPTION}: ${note.title}. ${DETAIL}. Open`}
    >
      <AppText variant="footnote" color="onHero">
        {DETAIL}
      </AppText>
    </HeroCard>
  );
});

// Not memoized: inside memo, React 19.2 never updates the useEffectEvent closure of useWeeklyNote.
export function WeeklyNoteCard({ today, isHero }: { today: LocalDate; isHero: boolean }) {
  const note = useWeeklyNote(today);
  return note && <NoteLink note={note} isHero={isHero} />;
}
