import { ELSEWHERE_GUIDANCE, type Helpline } from '@linden/shared';

import { AppText, Column, Notice, RowGroup } from '@/components/ui';

import { PhoneRow } from '../phone/PhoneRow';

import { CountryGate } from './CountryGate';

function HelplineRow({ name, phone, acceptsText, hours, note }: Helpline) {
  const textMessage = acceptsText && { label: `Text ${phone}` };
  return (
    <PhoneRow name={name} phone={phone} hours={hours} textMessage={textMessage}>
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
            {country && <HelplineRow {...country.crisisLine} />}
            {country && showsEmergencyNumber && (
              <HelplineRow name="Emergency services" {...country.emergency} />
            )}
            {changeCountryRow}
          </RowGroup>
        </Column>
      )}
    </CountryGate>
  );
}
