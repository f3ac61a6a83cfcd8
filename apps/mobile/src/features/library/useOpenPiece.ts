import type { Piece } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';

import { useOpenHelpNow, useTemplateRenderer } from '@/hooks';
import type { StackRoutes } from '@/types/routes';

/** Pushes the piece's screen, so that Back always returns to the page that linked to it. */
export function useOpenPiece(): (piece: Piece) => void {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const openHelpNow = useOpenHelpNow();
  const renderText = useTemplateRenderer();

  return (piece) => {
    Keyboard.dismiss();
    switch (piece.kind) {
      case 'reading':
        return navigation.push('Reading', { readingId: piece.id });
      case 'practice':
        return navigation.push('Practice', { practiceId: piece.id });
      case 'prompt':
        return navigation.push('JournalEditor', { prompt: renderText(piece.summary) });
      case 'lesson':
        return navigation.push('LessonDetail', { lessonId: piece.id });
      case 'tool':
        return piece.routeName === 'HelpNow' ? openHelpNow() : navigation.push(piece.routeName);
    }
  };
}
