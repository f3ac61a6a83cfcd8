import { SAFETY_PLAN_PARTS, SAFETY_PLAN_SECTIONS, type SafetyPlanItem } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Column, LinkRow, Page, RowGroup } from '@/components/ui';
import { useRecords } from '@/hooks';
import { gaps } from '@/theme';

import { PhoneRow } from './PhoneRow';

function PlanSection({ section, number }: { section: SafetyPlanItem['section']; number: number }) {
  const navigation = useNavigation();
  const { title, question } = SAFETY_PLAN_PARTS[section];
  const items = useRecords('safetyPlanItem').filter((item) => item.section === section);
  const textItems = items.filter((item) => item.phone === null);
  return (
    <RowGroup>
      <LinkRow
        label={`${number}. ${title}`}
        {...(items.length === 0 && { description: question })}
        onPress={() => navigation.navigate('SafetyPlanSection', { section })}
      />
      {textItems.length > 0 && (
        <Column gap={8} style={styles.items}>
          {textItems.map(({ id, text }) => (
            <AppText key={id} variant="prose">
              {text}
            </AppText>
          ))}
        </Column>
      )}
      {items.map(
        ({ id, text, phone }) => phone !== null && <PhoneRow key={id} name={text} phone={phone} />
      )}
    </RowGroup>
  );
}

export function SafetyPlanScreen() {
  const isEmpty = useRecords('safetyPlanItem').length === 0;
  const subtitle = isEmpty
    ? 'Six short parts, for a time when you do not feel safe. Tap one to begin.'
    : 'Start at the top and work down. You can call someone at any point.';
  return (
    <Page title="My safety plan" subtitle={subtitle}>
      {SAFETY_PLAN_SECTIONS.map((section, index) => (
        <PlanSection key={section} section={section} number={index + 1} />
      ))}
      <AppText variant="footnote" color="textMuted">
        It can help to make this plan with a doctor or counsellor. The six parts follow Stanley and
        Brown (2012).
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({ items: { padding: gaps[16] } });
