import {
  COUNTRY_HELPLINES,
  ELSEWHERE_GUIDANCE,
  type Helpline,
  type Preferences,
} from '@linden/shared';
import { useState } from 'react';

import {
  AppText,
  ChoiceChip,
  ChoiceGroup,
  Column,
  LinkRow,
  Notice,
  RowGroup,
} from '@/components/ui';
import { presentSaveFailure, useAccessMode, usePreferences } from '@/hooks';

import { PhoneRow } from './PhoneRow';

const ELSEWHERE = { countryCode: 'other', countryName: 'Somewhere else' } as const;

function HelplineRow({
  helpline: { name, phone, acceptsText = false, note },
}: {
  helpline: Pick<Helpline, 'name' | 'phone' | 'note'> & { acceptsText?: boolean };
}) {
  return (
    <PhoneRow name={name} phone={phone} acceptsText={acceptsText}>
      {note !== undefined && <AppText>{note}</AppText>}
    </PhoneRow>
  );
}

export function Helplines() {
  const { preferences, updatePreferences } = usePreferences();
  const isRestricted = useAccessMode() === 'restricted';
  // Local state, so that the numbers show even when the choice cannot be saved.
  const [selectedCode, setSelectedCode] = useState(preferences.helplineCountry);
  const country = COUNTRY_HELPLINES.find(({ countryCode }) => countryCode === selectedCode);

  function selectCountry(helplineCountry: Preferences['helplineCountry']) {
    setSelectedCode(helplineCountry);
    if (!isRestricted) updatePreferences({ helplineCountry }).catch(presentSaveFailure);
  }

  if (selectedCode === null) {
    return (
      <ChoiceGroup label="Choose your country to see who to call" role="radiogroup">
        {[...COUNTRY_HELPLINES, ELSEWHERE].map(({ countryCode, countryName }) => (
          <ChoiceChip
            key={countryCode}
            role="radio"
            label={countryName}
            isSelected={countryCode === preferences.helplineCountry}
            onPress={() => selectCountry(countryCode)}
          />
        ))}
      </ChoiceGroup>
    );
  }
  return (
    <Column>
      {!country && <Notice icon="earth" tintName="sky" isAnnounced message={ELSEWHERE_GUIDANCE} />}
      <RowGroup>
        {country && <HelplineRow helpline={country.crisisLine} />}
        {country && <HelplineRow helpline={country.emergency} />}
        <LinkRow
          label="Change country"
          description={(country ?? ELSEWHERE).countryName}
          onPress={() => setSelectedCode(null)}
        />
      </RowGroup>
    </Column>
  );
}
