import { findCountry, type CountryCode } from '@linden/shared';

import { presentSaveFailure, useAccessMode, usePreferences } from '@/hooks';
import { useTransientStore } from '@/store';

/** country is undefined before a choice, and after "Somewhere else". */
export function useCountry() {
  const { preferences, updatePreferences } = usePreferences();
  const isRestricted = useAccessMode() === 'restricted';
  const unsavedCode = useTransientStore((state) => state.unsavedCountryCode);
  const updateTransientState = useTransientStore((state) => state.update);
  const code = unsavedCode ?? preferences.helplineCountry;

  function selectCountry(helplineCountry: CountryCode | 'other') {
    updateTransientState({ unsavedCountryCode: helplineCountry });
    if (isRestricted) return;
    updatePreferences({ helplineCountry }).then(
      () => updateTransientState({ unsavedCountryCode: null }),
      presentSaveFailure
    );
  }

  return { country: findCountry(code), isElsewhere: code === 'other', selectCountry };
}
