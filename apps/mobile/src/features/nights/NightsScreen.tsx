import { EMERGENCY_SIGNS_TEXT, NIGHT_PRACTICES } from '@linden/shared';

import { AppText, CoverCard, Page } from '@/components/ui';
import { formatPracticeLength } from '@/features/library';
import { ThemeScope } from '@/theme';
import type { ScreenProps } from '@/types/routes';

export function NightsScreen({ navigation }: ScreenProps<'Nights'>) {
  return (
    <ThemeScope paletteName="night">
      <Page title="Nights" subtitle="Each one ends softly, and then lets your phone sleep.">
        {NIGHT_PRACTICES.map((practice) => (
          <CoverCard
            key={practice.id}
            sceneId={practice.id}
            accessibilityLabel={`${practice.title}. ${practice.summary} ${formatPracticeLength(practice)}`}
            onPress={() => navigation.navigate('Practice', { practiceId: practice.id })}
          >
            <AppText variant="heading">{practice.title}</AppText>
            <AppText color="textMuted">{practice.summary}</AppText>
            <AppText variant="footnoteStrong" color="primaryText">
              {formatPracticeLength(practice)}
            </AppText>
          </CoverCard>
        ))}
        <AppText variant="footnote" color="textMuted">
          {EMERGENCY_SIGNS_TEXT}
        </AppText>
      </Page>
    </ThemeScope>
  );
}
