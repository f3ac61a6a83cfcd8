import { getLesson, type Exercise } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { LinkRow } from '@/components/ui';
import { useBreathingSetup } from '@/features/breathing';
import { PracticeRow, SceneThumbnail } from '@/features/library';
import { SoundRow } from '@/features/nights';

function BreathingRow({ title }: { title: string }) {
  const { settings, startBreathing } = useBreathingSetup();
  return (
    <LinkRow
      label={title}
      description={`${settings.breathingDurationMin} minutes`}
      leading={<SceneThumbnail sceneId="L1" />}
      onPress={startBreathing}
    />
  );
}

export function ExerciseRow({ exercise }: { exercise: Exercise }) {
  const navigation = useNavigation();
  switch (exercise.type) {
    case 'practice':
      return <PracticeRow practice={exercise.practice} />;
    case 'sound':
      return <SoundRow sound={exercise.sound} />;
    case 'breathing':
      return <BreathingRow title={exercise.title} />;
    case 'makingRoom':
      return (
        <LinkRow
          label={exercise.title}
          leading={<SceneThumbnail sceneId="L5" />}
          onPress={() => navigation.navigate('MakingRoom')}
        />
      );
    case 'step':
      return (
        <LinkRow
          label={exercise.title}
          description={`From ${getLesson(exercise.step.lessonId).title}`}
          leading={<SceneThumbnail sceneId={exercise.step.lessonId} />}
          onPress={() => navigation.navigate('StepPlayer', { stepId: exercise.id })}
        />
      );
  }
}
