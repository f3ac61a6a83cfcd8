import {
  hasWeekEnded,
  WEEK_SLOTS,
  type LocalDate,
  type WeekEntry,
  type WeekItem,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, LinkRow, Row, StaticRow, Surface } from '@/components/ui';
import { ActionRow } from '@/features/values';
import { useRecords } from '@/hooks';
import { gaps } from '@/theme';

import { useWeekWriter } from './useWeek';

const SLOT_TILES = {
  selfCare: { icon: 'bowl-mix-outline', tintName: 'amber' },
  contact: { icon: 'account-voice', tintName: 'sky' },
  personal: { icon: 'sprout-outline', tintName: 'rose' },
} as const;

export function EmptySlotCard({ slotId }: { slotId: WeekItem['id'] }) {
  const navigation = useNavigation();
  return (
    <Surface style={styles.card}>
      <LinkRow
        {...SLOT_TILES[slotId]}
        label={WEEK_SLOTS[slotId].title}
        description="Choose one thing"
        onPress={() => navigation.navigate('WeekItemEditor', { slotId })}
      />
    </Surface>
  );
}

/** Looks the same whether or not the action was done. */
function ItemReview({ item, action }: WeekEntry) {
  const navigation = useNavigation();
  const { keepItem, dropItems } = useWeekWriter();
  const choices = [
    { label: 'Keep it', onPress: () => keepItem(item.id) },
    { label: 'Drop it', onPress: () => dropItems([item.id]) },
    {
      label: 'Make it smaller',
      onPress: () => navigation.navigate('WeekItemEditor', { slotId: item.id }),
    },
  ];

  return (
    <Column style={styles.review}>
      <AppText variant="heading">{action.text}</AppText>
      <Row wraps gap={8}>
        {choices.map((choice) => (
          <AppButton
            key={choice.label}
            {...choice}
            accessibilityLabel={`${choice.label}: ${action.text}`}
            variant="secondary"
            style={styles.choice}
          />
        ))}
      </Row>
    </Column>
  );
}

export function FilledSlotCard({ entry, today }: { entry: WeekEntry; today: LocalDate }) {
  const navigation = useNavigation();
  const { item, action } = entry;
  const valueLabel = useRecords('value').find(({ id }) => id === action.valueId)?.label;
  if (valueLabel === undefined) return <EmptySlotCard slotId={item.id} />;

  return (
    <Surface style={styles.card}>
      <StaticRow
        {...SLOT_TILES[item.id]}
        label={WEEK_SLOTS[item.id].title}
        description={`Filed under ${valueLabel}`}
      />
      {hasWeekEnded(item, today) ? (
        <ItemReview {...entry} />
      ) : (
        <ActionRow
          action={action}
          today={today}
          onEdit={() => navigation.navigate('ActionEditor', { valueLabel, actionId: action.id })}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  review: { paddingHorizontal: gaps[16], paddingBottom: gaps[16] },
  choice: { flexGrow: 1 },
});
