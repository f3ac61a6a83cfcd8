import { formatRelativeDate, type ApproachAttempt, type LocalDate } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, Column, ProgressTrack, Row } from '@/components/ui';
import type { TintName } from '@/theme';

const COLLAPSED_ROW_COUNT = 6;
/** Keeps three columns on one line at a width of 320 points. */
const TABLE_MAX_SCALE = 1.25;

function RatingCell({ intensity, tintName }: { intensity: number; tintName: TintName }) {
  return (
    <View style={styles.cell}>
      <AppText variant="bodyStrong">{intensity}</AppText>
      <ProgressTrack percent={intensity * 10} tintName={tintName} />
    </View>
  );
}

function TextCell({ text }: { text: string }) {
  return (
    <AppText variant="footnote" color="textMuted" maxScale={TABLE_MAX_SCALE} style={styles.cell}>
      {text}
    </AppText>
  );
}

function AttemptRow({ attempt, today }: { attempt: ApproachAttempt; today: LocalDate }) {
  const { intensityBefore, intensityAfter } = attempt;
  const dayText = formatRelativeDate(attempt.localDate, today);
  return (
    <Row
      gap={8}
      accessible
      role="group"
      aria-label={`${dayText}: before ${intensityBefore}, after ${intensityAfter ?? 'not rated'}`}
    >
      <TextCell text={dayText.charAt(0).toUpperCase() + dayText.slice(1)} />
      <RatingCell intensity={intensityBefore} tintName="violet" />
      {intensityAfter === null ? (
        <TextCell text="Not rated" />
      ) : (
        <RatingCell intensity={intensityAfter} tintName="teal" />
      )}
    </Row>
  );
}

/** attempts are oldest first. */
export function AttemptTable({
  attempts,
  today,
}: {
  attempts: readonly ApproachAttempt[];
  today: LocalDate;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAttempts = isExpanded ? attempts : attempts.slice(-COLLAPSED_ROW_COUNT);

  return (
    <Column gap={8}>
      {shownAttempts.length < attempts.length && (
        <AppButton label="Show earlier tries" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
      <Row gap={8} aria-hidden>
        <TextCell text="Day" />
        <TextCell text="Before" />
        <TextCell text="After" />
      </Row>
      {shownAttempts.map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} today={today} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, minWidth: 0 } });
