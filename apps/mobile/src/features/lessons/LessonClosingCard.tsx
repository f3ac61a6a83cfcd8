import { getPractice, type Lesson } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, LinkRow, RowGroup, Surface, TitledSection } from '@/components/ui';
import { gaps, LESSON_TINTS, radii, useAppTheme } from '@/theme';

/** The closing words of a complete lesson, and the skill to take from it. */
export function LessonClosingCard({ lesson }: { lesson: Lesson }) {
  const tintName = LESSON_TINTS[lesson.id];
  const tint = useAppTheme().tints[tintName];
  const { words, skill } = lesson.closing;
  return (
    <Surface tintName={tintName}>
      <AppText>{words}</AppText>
      <Surface style={styles.skill}>
        <AppText variant="footnoteStrong" style={{ color: tint.foreground }}>
          To take with you
        </AppText>
        <AppText variant="heading" role="heading">
          {skill.title}
        </AppText>
        <AppText>{skill.text}</AppText>
      </Surface>
    </Surface>
  );
}

export function NextPracticeSection({ lesson }: { lesson: Lesson }) {
  const navigation = useNavigation();
  const { text, practiceId } = lesson.closing.next;
  return (
    <TitledSection title="What next">
      <AppText>{text}</AppText>
      <RowGroup>
        <LinkRow
          icon="headphones"
          tintName={LESSON_TINTS[lesson.id]}
          label={getPractice(practiceId).title}
          onPress={() => navigation.navigate('Practice', { practiceId })}
        />
      </RowGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({ skill: { gap: gaps[4], borderRadius: radii.control } });
