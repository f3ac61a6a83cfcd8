import { formatLocalDate, type JournalEntry } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { OfferCard } from '@/components/cards';
import { presentSaveFailure, presentToast, useAsyncAction } from '@/hooks';

import { useReturnDateWriter } from './useReturnDateWriter';

/** Shows none of the letter's text, so that she chooses when to read it. */
export function DueLetterCard({ letter }: { letter: JournalEntry }) {
  const navigation = useNavigation();
  const setReturnDate = useReturnDateWriter(letter.id);
  const dateText = formatLocalDate(letter.localDate);

  const dismissLetter = useAsyncAction(async () => {
    await setReturnDate(null);
    presentToast(`It is in your journal, under ${dateText}.`, {
      id: letter.id,
      label: 'Undo',
      onPress: () => void setReturnDate(letter.returnDate).catch(presentSaveFailure),
    });
  });

  return (
    <OfferCard
      tintName="violet"
      caption={`Written ${dateText}`}
      title="A letter from you"
      action={{
        label: 'Open the letter',
        onPress: () => navigation.navigate('Letter', { entryId: letter.id }),
      }}
      otherActions={[{ label: 'Leave it in my journal', onPress: dismissLetter }]}
    />
  );
}
