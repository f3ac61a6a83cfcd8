import {
  hasReturnVisit,
  listFavoritePractices,
  listRepeatedPractices,
  type ExerciseSession,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import {
  EmptyView,
  LinkRow,
  Page,
  QueryErrorNotice,
  RowGroup,
  TitledSection,
} from '@/components/ui';
import { PracticeRow } from '@/features/library';
import { usePreferences, useRecords } from '@/hooks';

import { hasRating, RatingHistory } from './RatingHistory';
import { useSessionHistory } from './useSessionHistory';

function BreathingRow() {
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  return (
    <LinkRow
      icon="weather-windy"
      label="Easy breathing"
      description={`${preferences.breathingDurationMin} minutes`}
      onPress={() => navigation.navigate('Breathing', preferences)}
    />
  );
}

function WhatHelpsSections({ sessions }: { sessions: readonly ExerciseSession[] }) {
  const favorites = listFavoritePractices(useRecords('favoritePractice'));
  const repeated = listRepeatedPractices(sessions).filter(
    (practice) => !favorites.includes(practice)
  );
  const hasRepeatedBreathing = hasReturnVisit(sessions.filter(({ kind }) => kind === 'breathing'));
  const hasRepeated = repeated.length > 0 || hasRepeatedBreathing;
  const ratedSessions = sessions.filter(hasRating);

  if (favorites.length === 0 && !hasRepeated && ratedSessions.length === 0) {
    return (
      <EmptyView
        sceneId="emptyFavorites"
        message={
          'Choose "This helps me" on any practice to keep it here. The ones you come back to will appear too.'
        }
      />
    );
  }
  return (
    <>
      {favorites.length > 0 && (
        <TitledSection title="You marked these">
          <RowGroup>
            {favorites.map((practice) => (
              <PracticeRow key={practice.id} practice={practice} />
            ))}
          </RowGroup>
        </TitledSection>
      )}
      {hasRepeated && (
        <TitledSection title="You came back to these">
          <RowGroup>
            {repeated.map((practice) => (
              <PracticeRow key={practice.id} practice={practice} />
            ))}
            {hasRepeatedBreathing && <BreathingRow />}
          </RowGroup>
        </TitledSection>
      )}
      {ratedSessions.length > 0 && <RatingHistory sessions={ratedSessions} />}
    </>
  );
}

export function WhatHelpsScreen() {
  const { data: sessions, hasFailed, retry } = useSessionHistory();
  return (
    <Page title="What helps me">
      {hasFailed && <QueryErrorNotice onRetry={retry} />}
      {sessions && <WhatHelpsSections sessions={sessions} />}
    </Page>
  );
}
