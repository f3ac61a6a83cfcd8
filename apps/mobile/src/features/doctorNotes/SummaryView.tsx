import {
  DOCTOR_NOTE_GUIDANCE,
  type DoctorSummary,
  type SummaryAnswer,
  type SummarySection,
} from '@linden/shared';
import { View } from 'react-native';

import { AppText, Column, Surface } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

function SectionHeading({ children }: { children: string }) {
  return (
    <AppText variant="heading" color="primaryText" role="heading">
      {children}
    </AppText>
  );
}

function Section({ heading, lines }: SummarySection) {
  return (
    <Column gap={4}>
      <SectionHeading>{heading}</SectionHeading>
      {lines.map((line, index) => (
        <AppText key={index} variant="prose">
          {line}
        </AppText>
      ))}
    </Column>
  );
}

function PreviousAnswer({ previousAnswer }: SummaryAnswer) {
  return (
    previousAnswer !== null && (
      <AppText variant="footnote" color="textMuted">{`Was: ${previousAnswer}`}</AppText>
    )
  );
}

export function SummaryView({ summary }: { summary: DoctorSummary }) {
  const styles = useStyles();
  const { urgentAnswer } = summary;

  return (
    <>
      <Column gap={4}>
        <AppText variant="footnoteStrong" color="textMuted" role="heading">
          {`${summary.title}, ${summary.dateText}`}
        </AppText>
        <AppText variant="title">{summary.lossText}</AppText>
      </Column>
      {urgentAnswer && (
        <Surface tintName="peach" style={styles.urgent}>
          <AppText variant="prose">{urgentAnswer.topic}</AppText>
          <AppText variant="heading">{urgentAnswer.answer}</AppText>
          <PreviousAnswer {...urgentAnswer} />
        </Surface>
      )}
      {/* Above the answers, because a doctor holding the phone may not scroll. */}
      {summary.requests && <Section {...summary.requests} />}
      <View>
        <SectionHeading>{summary.answersHeading}</SectionHeading>
        {summary.answers.map((row) => (
          <View key={row.topic} accessible style={styles.row}>
            <AppText variant="prose" style={styles.cell}>
              {row.topic}
            </AppText>
            <View style={styles.cell}>
              <AppText variant="subheading">{row.answer}</AppText>
              <PreviousAnswer {...row} />
            </View>
          </View>
        ))}
        {summary.skippedText !== null && (
          <AppText color="textMuted" style={styles.skipped}>
            {summary.skippedText}
          </AppText>
        )}
      </View>
      {summary.sections.map((section) => (
        <Section key={section.heading} {...section} />
      ))}
      <AppText variant="footnote" color="textMuted">
        {DOCTOR_NOTE_GUIDANCE.disclaimer}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  urgent: { gap: 0 },
  row: {
    ...(!isLargeText && { flexDirection: 'row', alignItems: 'center', gap: gaps[8] }),
    paddingVertical: gaps[8],
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  cell: isLargeText ? {} : { flex: 1 },
  skipped: { marginTop: gaps[8] },
}));
