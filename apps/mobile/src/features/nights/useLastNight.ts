import { useNavigation } from '@react-navigation/native';

import { useSettings } from '@/hooks';

import { getNightChoice } from './nightChoices';

/** Returns what she last played at night, or the first recording if she never has. */
export function useLastNight() {
  const navigation = useNavigation();
  const [{ nightChoiceId, nightDurationMin }] = useSettings('playbackSettings');
  const choice = getNightChoice(nightChoiceId);
  return {
    choice,
    durationMin: nightDurationMin,
    hasChosen: nightChoiceId !== null,
    playLastNight: () =>
      navigation.navigate('NightPlayer', { choiceId: choice.id, autoplay: true }),
  };
}
