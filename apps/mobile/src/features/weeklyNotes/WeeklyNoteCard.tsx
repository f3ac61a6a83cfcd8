import type { LocalDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { HeroCard, LinkCard } from '@/components/cards';
import { AppText } from '@/components/ui';

import { useWeeklyNote } from './useWeeklyNote';

const CAPTION = "This week's note";
const DETAIL = 'A minute to read or hear';

// Not memoized: inside memo, React 19.2 never updates the useEffectEvent closure of useWeeklyNote.
export function WeeklyNoteCard({ today, isHero }: { today: LocalDate; isHero: boolean }) {
  const navigation = useNavigation();
  const note = useWeeklyNote(today);
  if (!note) return null;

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
}
