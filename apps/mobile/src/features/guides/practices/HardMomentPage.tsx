import { getTopic, type HardMoment, type TopicId } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText, LinkRow, Page, Paragraphs, RowGroup } from '@/components/ui';
import { usePlaybackState, useRecordedPlayback } from '@/features/player';
import { EmergencySigns, FavoriteSwitch } from '@/features/sessions';
import { useAccessMode } from '@/hooks';
import { useAppTheme, useNightPalette } from '@/theme';

import { GuideFooter } from '../GuideFooter';
import { GuideScene } from '../GuideScene';
import { BeforeRating } from '../ratings/BeforeRating';
import { RatingAndTranscript } from '../ratings/RatingAndTranscript';
import { FollowUpSection } from './FollowUpSection';

function TopicLink({ topicId }: { topicId: TopicId }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <LinkRow
        icon="book-open-page-variant-outline"
        tintName="sky"
        label="More about this"
        description={getTopic(topicId).title}
        onPress={() => navigation.navigate('Topic', { topicId })}
      />
    </RowGroup>
  );
}

interface HardMomentPageProps {
  practice: HardMoment;
  autoplay: boolean;
  /** Shown after the follow-up, unless access is restricted. */
  links: ReactNode;
}

export function HardMomentPage({ practice, autoplay, links }: HardMomentPageProps) {
  const isRestricted = useAccessMode() === 'restricted';
  const recording = useRecordedPlayback(
    practice.audioAsset,
    { kind: 'guided', practiceId: practice.id },
    { autoplay }
  );
  const hasPlayed = usePlaybackState(recording.playback, (state) => state.hasPlayed);
  const [topicId] = practice.topicIds;
  const isForNight = practice.id === 'awakeAtNight';
  const { isLargeText } = useAppTheme();
  useNightPalette(isForNight);

  return (
    <Page
      footer={
        <GuideFooter playback={recording.playback} intensityAfter={recording.intensityAfter} />
      }
    >
      <AppText variant="title" role="heading">
        {practice.title}
      </AppText>
      {isForNight && isLargeText && <EmergencySigns isCompact />}
      <GuideScene sceneId={practice.id} />
      {!hasPlayed && <Paragraphs template={practice.recognition} />}
      {isForNight && !isLargeText && <EmergencySigns />}
      {!isRestricted && <BeforeRating recording={recording} />}
      <RatingAndTranscript recording={recording} />
      {!isRestricted && <FollowUpSection followUp={practice.followUp} />}
      {!isRestricted && links}
      <FavoriteSwitch exerciseId={practice.id} />
      {!isRestricted && topicId && <TopicLink topicId={topicId} />}
    </Page>
  );
}
