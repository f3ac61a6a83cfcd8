import { ELSEWHERE_GUIDANCE, type Helpline } from '@linden/shared';

import { AppText, Column, Notice, RowGroup } from '@/components/ui';

import { PhoneRow } from '../phone/PhoneRow';

import { CountryGate } from './CountryGate';

function HelplineRow({
  helpline,
  isRevealed = false,
}: {
  helpline: Helpline;
  isRevealed?: boolean;
}) {
  const { name, phone, acceptsText, hours, note } = helpline;
  const textMessage = acceptsText && { label: `Text ${phone}` };
  return (
    <PhoneRow
      name={name}
      phone={phone}
      hours={hours}
      textMessage={textMessage}
      isRevealed={isRevealed}
    >
      {note !== undefined && <AppText>{note}</AppText>}
    </PhoneRow>
  );
}

/** Her country's crisis line with Call, or the choice of country. */
export function CrisisLines({ showsEmergencyNumber = false }: { showsEmergencyNumber?: boolean }) {
  return (
    <CountryGate>
      {(country, changeCountryRow) => (
        <Column>
          {!country && <Notice icon="earth" tintName="sky" message={ELSEWHERE_GUIDANCE} />}
          <RowGroup>
            {country && <HelplineRow helpline={country.crisisLine} isRevealed />}
            {country && showsEmergencyNumber && (
              <HelplineRow helpline={{ ...country.emergency, name: 'Emergency services' }} />
            )}
            {changeCountryRow}
          </RowGroup>
        </Column>
      )}
    </CountryGate>
  );
}
