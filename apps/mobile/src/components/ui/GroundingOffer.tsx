import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useOpenHelpNow } from '@/hooks';
import { gaps } from '@/theme';
import type { StackRoutes } from '@/types/routes';

import { AppButton } from './AppButton';
import { Notice } from './Notice';
import { Row } from './Stack';

interface GroundingOfferProps {
  /** The practice that she has just rated, which is not offered again. */
  excludedPracticeId?: string | null | undefined;
}

/** Shown after the lowest mood, or after an intensity rating of 8 or more. */
export function GroundingOffer({ excludedPracticeId }: GroundingOfferProps) {
  const navigation = useNavigation();
  const openHelpNow = useOpenHelpNow();

  function openGrounding() {
    const practiceId = excludedPracticeId === 'fiveSenses' ? 'shortBodyScan' : 'fiveSenses';
    const params: StackRoutes['Practice'] = { practiceId, autoplay: true };
    // navigate() would replace the practice that is open, so Back could not return to it.
    navigation.dispatch(StackActions.push('Practice', params));
  }

  return (
    <Notice
      icon="hand-heart-outline"
      tintName="peach"
      isAnnounced
      message="That is a lot to carry alone. Steady yourself, or talk to someone now."
    >
      <Row wraps gap={8}>
        <AppButton style={styles.button} label="Try grounding" onPress={openGrounding} />
        <AppButton
          label="Open Help now"
          style={styles.button}
          variant="plain"
          isRepeatable
          onPress={openHelpNow}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: gaps[8] } });
