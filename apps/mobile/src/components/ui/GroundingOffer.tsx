import { useNavigation } from '@react-navigation/native';

import { AppButton } from './AppButton';
import { Notice } from './Notice';

/** Shown after the lowest mood, or after an intensity rating of 8 or more. */
export function GroundingOffer() {
  const navigation = useNavigation();
  return (
    <Notice
      icon="hand-heart-outline"
      tintName="peach"
      isAnnounced
      message="That is a lot to feel. You could steady yourself for a moment, or talk to someone."
    >
      <AppButton
        label="Try grounding"
        onPress={() =>
          navigation.navigate('Practice', { practiceId: 'fiveSenses', autoplay: true })
        }
      />
      <AppButton
        label="Open Help now"
        variant="plain"
        onPress={() => navigation.navigate('HelpNow')}
      />
    </Notice>
  );
}
