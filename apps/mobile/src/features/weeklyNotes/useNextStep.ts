import { getPractice, getReading, type WeeklyNote } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import type { IllustrationId } from '@/components/illustrations';
import { useOpenPiece } from '@/features/library';
import { useTemplateRenderer } from '@/hooks';

interface NextStep {
  sceneId: IllustrationId;
  caption: string;
  text: string;
  buttonLabel: string;
  openStep: () => void;
}

export function useNextStep({ nextStep }: WeeklyNote): NextStep {
  const navigation = useNavigation();
  const openPiece = useOpenPiece();
  const renderText = useTemplateRenderer();

  switch (nextStep.type) {
    case 'practice': {
      const practice = getPractice(nextStep.practiceId);
      return {
        sceneId: practice.id,
        caption: 'A practice to go with it',
        text: practice.title,
        buttonLabel: 'Open the practice',
        openStep: () => openPiece(practice),
      };
    }
    case 'reading': {
      const reading = getReading(nextStep.readingId);
      return {
        sceneId: reading.id,
        caption: 'More on this',
        text: reading.title,
        buttonLabel: 'Read more',
        openStep: () => openPiece(reading),
      };
    }
    case 'journal': {
      const prompt = renderText(nextStep.prompt);
      return {
        sceneId: 'emptyJournal',
        caption: 'If you feel like writing',
        text: prompt,
        buttonLabel: 'Write about it',
        openStep: () => navigation.navigate('JournalEditor', { prompt }),
      };
    }
    case 'action': {
      const { valueLabel, actionText } = nextStep;
      return {
        sceneId: 'emptyValues',
        caption: 'One small thing to do',
        text: actionText,
        buttonLabel: 'Plan one small thing',
        openStep: () =>
          navigation.navigate('ActionEditor', { valueLabel, initialText: actionText }),
      };
    }
  }
}
