import { COUNTRIES, getSourceHost, type Country } from '@linden/shared';

import { AppText, Page, RowGroup, StaticRow } from '@/components/ui';

function describeSources({ crisisLine, emergency, services }: Country): string {
  return [crisisLine, emergency, ...services]
    .flatMap(({ phone, source }) => (phone ? `${phone}: ${getSourceHost(source)}` : []))
    .join('\n');
}

export function NumberSourcesScreen() {
  return (
    <Page title="Where the numbers come from">
      <AppText>
        We read each number in a saved copy of a public web page, in January 2027. Some of those
        copies were years old. Most were pages of the service itself or of a government. A few were
        news reports.
      </AppText>
      <AppText>
        We have not rung any number, or confirmed it with the people who run it. Numbers and hours
        change. If one does not work and a life is in danger, call your emergency number.
      </AppText>
      <RowGroup>
        {COUNTRIES.map((country) => (
          <StaticRow
            key={country.code}
            label={country.name}
            description={describeSources(country)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
