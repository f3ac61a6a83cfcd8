import { MAKING_ROOM_EXERCISE } from '@linden/shared';

import { AppButton, Page } from '@/components/ui';
import { useCloseScreen } from '@/hooks';

import { MakingRoomContent, MakingRoomFooter } from './MakingRoomContent';
import { useMakingRoom } from './useMakingRoom';

/** The gentler of Lesson 5's two guides. */
const AUDIO_ASSET = 'lesson_start_small';
const INTRODUCTION =
  'Name one feeling from today and let it be there for three minutes. You can stop at any time.';

export function MakingRoomScreen() {
  const exercise = useMakingRoom(AUDIO_ASSET, null);
  const closeScreen = useCloseScreen();
  const { id, title } = MAKING_ROOM_EXERCISE;

  return (
    <Page
      title={title}
      footer={
        exercise.isFinished ? (
          <AppButton label="Done" icon="check" onPress={closeScreen} />
        ) : (
          <MakingRoomFooter exercise={exercise} />
        )
      }
    >
      {exercise.form.notices}
      <MakingRoomContent exercise={exercise} exerciseId={id} introduction={INTRODUCTION} />
    </Page>
  );
}
