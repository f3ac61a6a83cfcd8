import {
  formatSafetyPlan,
  SAFETY_PLAN_PARTS,
  SAFETY_PLAN_SECTIONS,
  type SafetyPlanItem,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, LinkRow, Page, RowGroup } from '@/components/ui';
import { useRecords, useSharing } from '@/hooks';
import { gaps } from '@/theme';

import { useCountry } from '../countries/useCountry';
import { PersonRow } from '../phone/PersonRow';
import { PhoneRow } from '../phone/PhoneRow';

function PlanSection({ section, number }: { section: SafetyPlanItem['section']; number: number }) {
  const navigation = useNavigation();
  const { title, question } = SAFETY_PLAN_PARTS[section];
  const items = useRecords('safetyPlanItem').filter((item) => item.section === section);
  const textItems = items.filter((item) => item.phone === null);
  const CallableRow = section === 'peopleToTell' ? PersonRow : PhoneRow;
  return (
    <RowGroup>
      <LinkRow
        label={`${number}. ${title}`}
        {...(items.length === 0 && { description: question })}
        onPress={() => navigation.navigate('SafetyPlanSection', { section }, { pop: true })}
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
        ({ id, text, phone }) =>
          phone !== null && <CallableRow key={id} name={text} phone={phone} />
      )}
    </RowGroup>
  );
}

function SharePlanButton({ items }: { items: readonly SafetyPlanItem[] }) {
  const { country } = useCountry();
  const { shareText } = useSharing();
  return (
    <Column gap={8}>
      <AppText>
        Someone you trust can help you follow this. Sharing sends a copy out of Linden, as a
        message.
      </AppText>
      <AppButton
        label="Share my plan"
        icon="share-variant-outline"
        variant="secondary"
        onPress={() => void shareText(formatSafetyPlan(items, country))}
      />
    </Column>
  );
}

export function SafetyPlanScreen() {
  const items = useRecords('safetyPlanItem');
  const isEmpty = items.length === 0;
  const subtitle = isEmpty
    ? 'Six short parts, for a time when you do not feel safe. Tap one to begin.'
    : 'Start at the top and work down. You can call someone at any point.';
  return (
    <Page title="My safety plan" subtitle={subtitle}>
      {SAFETY_PLAN_SECTIONS.map((section, index) => (
        <PlanSection key={section} section={section} number={index + 1} />
      ))}
      {!isEmpty && <SharePlanButton items={items} />}
      <AppText variant="footnote" color="textMuted">
        It can help to make this plan with a doctor or counsellor. The six parts follow Stanley and
        Brown (2012).
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({ items: { padding: gaps[16] } });
