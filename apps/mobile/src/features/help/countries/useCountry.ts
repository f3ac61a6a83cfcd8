import { findCountry, type CountryCode } from '@linden/shared';

import { presentSaveFailure, useAccessMode, usePreferences } from '@/hooks';
import { useTransientStore } from '@/store';

/** country is undefined before a choice, and after "Somewhere else". */
export function useCountry() {
  const { preferences, updatePreferences } = usePreferences();
  const isRestricted = useAccessMode() === 'restricted';
  const unsavedCode = useTransientStore((state) => state.unsavedCountryCode);
  const restrictedCode = useTransientStore((state) => state.restrictedCountryCode);
  const updateTransientState = useTransientStore((state) => state.update);
  const ownCode = unsavedCode ?? preferences.helplineCountry;
  const code = isRestricted ? (restrictedCode ?? ownCode) : (ownCode ?? restrictedCode);

  function selectCountry(helplineCountry: CountryCode | 'other') {
    if (isRestricted) {
      updateTransientState({ restrictedCountryCode: helplineCountry });
      return;
    }
    updateTransientState({ unsavedCountryCode: helplineCountry, restrictedCountryCode: null });
    updatePreferences({ helplineCountry }).then(
      () => updateTransientState({ unsavedCountryCode: null }),
      presentSaveFailure
    );
  }

  return { country: findCountry(code), isElsewhere: code === 'other', selectCountry };
}
