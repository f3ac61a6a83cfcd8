import {
  addMonths,
  formatDateWithWeekday,
  formatLocalDate,
  SELF_LETTER_PROMPT,
  type JournalEntry,
  type LocalDate,
} from '@linden/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RecordLoader } from '@/components/forms';
import { Scene } from '@/components/illustrations';
import { AppButton, AppText, Column, Page, Surface } from '@/components/ui';
import { presentToast, useAsyncAction, useCloseScreen, useCurrentHour } from '@/hooks';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { useReturnDateWriter } from './useReturnDateWriter';

function LetterPage({ letter }: { letter: JournalEntry }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { isLargeText } = useAppTheme();
  const { today } = useCurrentHour();
  const setReturnDate = useReturnDateWriter(letter.id);

  const closeLetter = useAsyncAction(async (returnDate: LocalDate | null) => {
    await setReturnDate(returnDate);
    presentToast(
      returnDate === null
        ? 'It stays in your journal.'
        : `It will come back on ${formatLocalDate(returnDate)}.`
    );
    closeScreen();
  });

  const startNextLetter = useAsyncAction(async () => {
    await setReturnDate(null);
    navigation.dispatch(StackActions.replace('JournalEditor', { prompt: SELF_LETTER_PROMPT }));
  });

  return (
    <Page
      title="A letter from you"
      footer={<AppButton label="Put it away" onPress={() => closeLetter(null)} />}
    >
      {!isLargeText && <Scene sceneId="letterToSelf" style={styles.scene} />}
      <Surface>
        <AppText variant="footnoteStrong" color="primaryText">
          {formatDateWithWeekday(letter.localDate)}
        </AppText>
        <AppText variant="prose">{letter.text.trim()}</AppText>
      </Surface>
      <Column gap={8}>
        <AppButton label="Write the next one" variant="secondary" onPress={startNextLetter} />
        <AppButton
          label="Bring this back in a year"
          variant="plain"
          onPress={() => closeLetter(addMonths(today, 12))}
        />
      </Column>
    </Page>
  );
}

export function LetterScreen({ route }: ScreenProps<'Letter'>) {
  return (
    <RecordLoader type="journalEntry" id={route.params.entryId}>
      {(letter) => letter && <LetterPage letter={letter} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ scene: { aspectRatio: 2.4 } });
