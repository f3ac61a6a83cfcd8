import { AVOIDANCE_GUIDANCE, NOT_EASED_PARTS, type AvoidedItem } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  AppButton,
  AppText,
  LinkRow,
  LoadingPage,
  Page,
  RowGroup,
  TitledSection,
} from '@/components/ui';
import { DoctorNoteLink } from '@/features/doctorNotes';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { GuideButton } from '../GuideButton';
import { SupervisionAdvice } from '../SupervisionAdvice';
import { DifficultyOrderPage } from './DifficultyOrderPage';

const KIND_ICONS = {
  place: 'map-marker-outline',
  object: 'dresser-outline',
  activity: 'walk',
} as const;

const loadItems = (repository: Repository) => repository.avoidedItem.list();

function ItemList({ items }: { items: readonly AvoidedItem[] }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {items.map(({ id, text, kind, isRegained }, index) => (
        <LinkRow
          key={id}
          label={text}
          {...(index === 0 && !isRegained && { description: 'Start here' })}
          icon={KIND_ICONS[kind]}
          tintName={isRegained ? 'teal' : 'violet'}
          onPress={() => navigation.navigate('AvoidedItem', { itemId: id })}
        />
      ))}
    </RowGroup>
  );
}

export function AvoidedItemsScreen() {
  const navigation = useNavigation();
  const [isOrdering, setIsOrdering] = useState(false);
  const { data: items, hasFailed, retry } = useRepositoryQuery(['avoidedItem'], loadItems);
  const { title } = NOT_EASED_PARTS.avoidance;

  if (hasFailed || !items) {
    return <LoadingPage title={title} hasFailed={hasFailed} onRetry={retry} />;
  }
  const avoidedItems = items.filter(({ isRegained }) => !isRegained);
  const regainedItems = items.filter(({ isRegained }) => isRegained);

  if (isOrdering) {
    return (
      <DifficultyOrderPage
        type="avoidedItem"
        records={avoidedItems}
        onDone={() => setIsOrdering(false)}
      />
    );
  }

  return (
    <Page
      title={title}
      footer={
        <AppButton
          label="Add something"
          variant={avoidedItems.length === 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('AvoidedItemEditor')}
        />
      }
    >
      {avoidedItems.length === 0 ? (
        <AppText variant="prose">{AVOIDANCE_GUIDANCE.introduction}</AppText>
      ) : (
        <TitledSection title="Easiest first">
          <ItemList items={avoidedItems} />
          {avoidedItems.length > 1 && (
            <AppButton
              label="Change the order"
              icon="swap-vertical"
              variant="plain"
              onPress={() => setIsOrdering(true)}
            />
          )}
        </TitledSection>
      )}
      {regainedItems.length > 0 && (
        <TitledSection title="Back in my life">
          <ItemList items={regainedItems} />
        </TitledSection>
      )}
      <GuideButton partId="avoidance" />
      <SupervisionAdvice />
      <DoctorNoteLink />
    </Page>
  );
}
