import { getPractice } from '@linden/shared';

import { ThemeScope } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { ContentWarningGate } from '../ContentWarningGate';
import { CalmPracticePage } from './CalmPracticePage';
import { HardMomentPage } from './HardMomentPage';
import { NightPracticePage } from './NightPracticePage';

/** Navigating here from this screen replaces its params, so each page is keyed by practice. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const practice = getPractice(route.params.practiceId);
  switch (practice.category) {
    case 'hardMoment':
      if (practice.id === 'awakeAtNight') {
        return (
          <ThemeScope key={practice.id} paletteName="night">
            <HardMomentPage practice={practice} />
          </ThemeScope>
        );
      }
      return (
        <ContentWarningGate key={practice.id} content={practice}>
          <HardMomentPage practice={practice} />
        </ContentWarningGate>
      );
    case 'calm':
      return <CalmPracticePage key={practice.id} practice={practice} />;
    case 'night':
      return (
        <ThemeScope key={practice.id} paletteName="night">
          <NightPracticePage practice={practice} />
        </ThemeScope>
      );
  }
}
