import { formatLocalDate, type JournalEntry } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, Column, Surface } from '@/components/ui';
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
    <Surface tintName="violet">
      <Column gap={4}>
        <AppText
          variant="footnoteStrong"
          color="textMuted"
        >{`Written on ${dateText}, to read now`}</AppText>
        <AppText variant="heading" role="heading">
          A letter from you
        </AppText>
      </Column>
      <Column gap={4}>
        <AppButton
          label="Open the letter"
          icon="email-open-outline"
          onPress={() => navigation.navigate('Letter', { entryId: letter.id })}
        />
        <AppButton label="Leave it in my journal" variant="plain" onPress={dismissLetter} />
      </Column>
    </Surface>
  );
}
