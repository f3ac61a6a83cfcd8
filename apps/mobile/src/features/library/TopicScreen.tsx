import { getTopic, listTopicSections } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { ChoiceChip, ChoiceGroup, Page, Reveal, TitledSection } from '@/components/ui';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { PieceList } from './PieceList';

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const { isLargeText } = useAppTheme();
  const topic = getTopic(route.params.topicId);
  const sections = listTopicSections(topic.id);
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);

  return (
    <Page title={topic.title} subtitle={topic.summary}>
      {'filterLabel' in topic ? (
        <ChoiceGroup label={topic.filterLabel} role="radiogroup">
          {[null, ...sections.map(({ title }) => title)].map((title) => (
            <ChoiceChip
              key={title ?? ''}
              label={title ?? 'All'}
              role="radio"
              isSelected={title === selectedTitle}
              onPress={() => setSelectedTitle(title)}
            />
          ))}
        </ChoiceGroup>
      ) : (
        !isLargeText && <Scene sceneId={topic.id} style={styles.cover} />
      )}
      {sections
        .filter(({ title }) => selectedTitle === null || title === selectedTitle)
        .map(({ title, pieces }) => (
          <Reveal key={title} isActive={title === selectedTitle}>
            <TitledSection title={title}>
              <PieceList pieces={pieces} />
            </TitledSection>
          </Reveal>
        ))}
    </Page>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 2.4 } });
