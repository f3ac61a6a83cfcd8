import { TIME_LIMIT_CAVEAT, type CountryNote, type TaskDeclaration } from '@linden/shared';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  Notice,
  Paragraphs,
  RowGroup,
  Surface,
  TitledSection,
} from '@/components/ui';
import { PhoneRow } from '@/features/help';
import { useTemplateRenderer } from '@/hooks';
import { gaps } from '@/theme';

import { CountryNoteCard } from './CountryNoteCard';

interface TaskGuideProps {
  declaration: TaskDeclaration;
  countryNotes: readonly CountryNote[];
}

function TimeLimitSection({ countryNotes }: Pick<TaskGuideProps, 'countryNotes'>) {
  if (countryNotes.length === 0) {
    return (
      <Notice
        icon="clock-outline"
        tintName="amber"
        message="There may be a time limit, so ask soon. Rules change, and differ from place to place."
      />
    );
  }
  return (
    <Column>
      {countryNotes.map((note) => (
        <CountryNoteCard key={note.title} note={note} />
      ))}
      <AppText variant="footnote" color="textMuted">
        {TIME_LIMIT_CAVEAT}
      </AppText>
    </Column>
  );
}

/** Call comes last, so that she has seen what to gather and what to say before she rings. */
export function TaskGuide({ declaration, countryNotes }: TaskGuideProps) {
  const renderText = useTemplateRenderer();
  const { summary, reason, items, script, timeLimitKind } = declaration;
  const phoneRows = countryNotes.flatMap(({ organization, contact }) =>
    contact ? <PhoneRow key={organization} name={organization} phone={contact.phone} /> : []
  );
  return (
    <>
      <Column gap={8}>
        <AppText variant="subheading">{renderText(summary)}</AppText>
        <Paragraphs template={reason} />
      </Column>
      {timeLimitKind !== undefined && <TimeLimitSection countryNotes={countryNotes} />}
      <TitledSection title="Have to hand">
        <RowGroup>
          {items.map((item) => (
            <AppText key={item} style={styles.item}>
              {renderText(item)}
            </AppText>
          ))}
        </RowGroup>
      </TitledSection>
      <TitledSection title="What to say">
        <Surface tintName="sky">
          <AppText variant="prose" selectable>{`"${script}"`}</AppText>
        </Surface>
        {phoneRows.length > 0 && <RowGroup>{phoneRows}</RowGroup>}
      </TitledSection>
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: gaps[16], paddingVertical: gaps[12] },
});
