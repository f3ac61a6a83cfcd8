import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, Row, Surface } from '@/components/ui';
import { gaps, type TintName } from '@/theme';

/** Keeps the first button in view on a small phone with large text. */
const TITLE_MAX_SCALE = 1.4;

interface OfferAction {
  label: string;
  onPress: () => void;
}

interface OfferCardProps {
  tintName: TintName;
  /** Shown above the title. */
  caption?: string | undefined;
  title: string;
  message?: string;
  action: OfferAction;
  otherActions: readonly OfferAction[];
}

/** A timely card on Home: one main action, and the ways to decline it. */
export function OfferCard({
  tintName,
  caption,
  title,
  message,
  action,
  otherActions,
}: OfferCardProps) {
  return (
    <Surface tintName={tintName}>
      <View>
        {caption !== undefined && (
          <AppText variant="footnoteStrong" color="textMuted">
            {caption}
          </AppText>
        )}
        <AppText variant="heading" maxScale={TITLE_MAX_SCALE}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {message}
          </AppText>
        )}
      </View>
      <Row wraps gap={4}>
        <AppButton {...action} style={styles.button} />
        {otherActions.map((otherAction) => (
          <AppButton
            key={otherAction.label}
            {...otherAction}
            variant="plain"
            style={styles.button}
          />
        ))}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: gaps[8] } });
