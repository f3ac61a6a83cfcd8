import type { Country } from '@linden/shared';
import { useState, type ReactNode } from 'react';

import { LinkRow, Reveal } from '@/components/ui';

import { CountryChoices, ELSEWHERE } from './CountryChoices';
import { useCountry } from './useCountry';

interface CountryGateProps {
  /** country is undefined for "Somewhere else". changeCountryRow belongs in a RowGroup. */
  children: (country: Country | undefined, changeCountryRow: ReactNode) => ReactNode;
}

/** Shows the choice of country in place of its children, until she has chosen. */
export function CountryGate({ children }: CountryGateProps) {
  const { country, isElsewhere, selectCountry } = useCountry();
  const [status, setStatus] = useState<'initial' | 'choosing' | 'chosen'>('initial');
  const selection = isElsewhere ? ELSEWHERE : country;

  return (
    <Reveal isActive={status !== 'initial'} trigger={status}>
      {selection && status !== 'choosing' ? (
        children(
          country,
          <LinkRow
            label="Change country"
            description={selection.name}
            onPress={() => setStatus('choosing')}
          />
        )
      ) : (
        <CountryChoices
          selectedCode={selection?.code}
          onSelect={(code) => {
            selectCountry(code);
            setStatus('chosen');
          }}
        />
      )}
    </Reveal>
  );
}
