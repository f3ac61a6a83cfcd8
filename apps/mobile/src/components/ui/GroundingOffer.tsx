import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { gaps } from '@/theme';

import { AppButton } from './AppButton';
import { Notice } from './Notice';
import { Row } from './Stack';

/** Shown after the lowest mood, or after an intensity rating of 8 or more. */
export function GroundingOffer() {
  const navigation = useNavigation();
  return (
    <Notice
      icon="hand-heart-outline"
      tintName="peach"
      isAnnounced
      message="That is a lot to feel. Grounding may help, or talking to someone."
    >
      <Row wraps gap={8}>
        <AppButton
          style={styles.button}
          label="Try grounding"
          onPress={() =>
            navigation.navigate('Practice', { practiceId: 'fiveSenses', autoplay: true })
          }
        />
        <AppButton
          label="Open Help now"
          style={styles.button}
          variant="plain"
          onPress={() => navigation.navigate('HelpNow')}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: gaps[8] } });
