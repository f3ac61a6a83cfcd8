import { AVOIDANCE_GUIDANCE, isHighIntensity, type ApproachAttempt } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, FieldError, GroundingOffer, Page, Row } from '@/components/ui';
import { GuideScene, IntensityScale } from '@/features/guides';
import { EmergencySigns } from '@/features/sessions';
import { useAnnouncement, useCloseScreen } from '@/hooks';

function Heading({ text }: { text: string }) {
  return (
    <AppText variant="title" role="heading" maxScale={1.3}>
      {text}
    </AppText>
  );
}

function StoppableFooter({
  label,
  onPress,
  onStop,
}: {
  label: string;
  onPress: () => void;
  onStop: () => void;
}) {
  return (
    <Row wraps gap={8}>
      <AppButton label="Stop" variant="secondary" style={styles.button} onPress={onStop} />
      <AppButton label={label} style={styles.button} onPress={onPress} />
    </Row>
  );
}

export function BeforePage({
  stepText,
  onStart,
}: {
  stepText: string;
  onStart: (intensity: number) => void;
}) {
  const closeScreen = useCloseScreen();
  const [intensity, setIntensity] = useState<number | null>(null);
  const [showsError, setShowsError] = useState(false);
  const startStep = () => (intensity === null ? setShowsError(true) : onStart(intensity));

  return (
    <Page footer={<StoppableFooter label="Start" onPress={startStep} onStop={closeScreen} />}>
      <Heading text={stepText} />
      <Column gap={8}>
        <IntensityScale
          label="How strong is the feeling before you start?"
          value={intensity}
          onChange={setIntensity}
        />
        <FieldError
          message={
            showsError && intensity === null ? 'Please choose a number. A guess will do.' : null
          }
        />
      </Column>
      {isHighIntensity(intensity) ? (
        <>
          <AppText>{AVOIDANCE_GUIDANCE.highRating}</AppText>
          <GroundingOffer />
        </>
      ) : (
        <GuideScene sceneId="avoidance" />
      )}
    </Page>
  );
}

export function DuringPage({
  stepText,
  onEnd,
}: {
  stepText: string;
  onEnd: (status: ApproachAttempt['status']) => void;
}) {
  useAnnouncement(AVOIDANCE_GUIDANCE.during);
  return (
    <Page
      footer={
        <StoppableFooter
          label="Finished"
          onPress={() => onEnd('finished')}
          onStop={() => onEnd('stopped')}
        />
      }
    >
      <Heading text={stepText} />
      <AppText variant="prose">{AVOIDANCE_GUIDANCE.during}</AppText>
      <GuideScene sceneId="avoidance" />
      <EmergencySigns />
    </Page>
  );
}

interface AfterPageProps {
  attempt: ApproachAttempt;
  onRate: (intensity: number) => void;
  onDone: () => void;
}

export function AfterPage({ attempt: { status, intensityAfter }, onRate, onDone }: AfterPageProps) {
  const heading = status === 'stopped' ? AVOIDANCE_GUIDANCE.stopped : AVOIDANCE_GUIDANCE.finished;
  useAnnouncement(heading);
  return (
    <Page footer={<AppButton label="Done" onPress={onDone} />}>
      <Column gap={8}>
        <Heading text={heading} />
        <AppText variant="prose">{AVOIDANCE_GUIDANCE.ending}</AppText>
      </Column>
      <Column>
        <IntensityScale
          label="How strong is the feeling now?"
          value={intensityAfter}
          onChange={onRate}
        />
        <AppText color="textMuted">{`Answer only if you want to. ${AVOIDANCE_GUIDANCE.ratings}`}</AppText>
      </Column>
      {isHighIntensity(intensityAfter) && <GroundingOffer />}
    </Page>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
