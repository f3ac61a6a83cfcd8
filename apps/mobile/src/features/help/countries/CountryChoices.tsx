import { COUNTRIES, findCountryForLocale, type CountryCode } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceChip, ChoiceGroup } from '@/components/ui';
import { gaps, useAppTheme } from '@/theme';

export const ELSEWHERE = { code: 'other', name: 'Somewhere else' } as const;

interface CountryChoicesProps {
  selectedCode: string | undefined;
  onSelect: (code: CountryCode | 'other') => void;
}

/** Lists the phone's region first, but never selects it: many phones keep a default of US or GB. */
export function CountryChoices({ selectedCode, onSelect }: CountryChoicesProps) {
  const { isLargeText } = useAppTheme();
  const [deviceCountry] = useState(() =>
    findCountryForLocale(new Intl.DateTimeFormat().resolvedOptions().locale)
  );
  const otherCountries = COUNTRIES.filter((country) => country !== deviceCountry);
  const options = [...(deviceCountry ? [deviceCountry] : []), ...otherCountries, ELSEWHERE];

  return (
    <ChoiceGroup label="Choose your country to see who to call" role="radiogroup">
      {options.map(({ code, name }) => (
        <ChoiceChip
          key={code}
          role="radio"
          label={name}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
          style={isLargeText || code === deviceCountry?.code ? styles.fullWidth : styles.halfWidth}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch', paddingHorizontal: gaps[8] },
});
