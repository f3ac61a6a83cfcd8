import {
  COUNTRIES,
  getSourceHost,
  listCountryNotes,
  type Country,
  type CountryNote,
} from '@linden/shared';

import { AppText, Page, RowGroup, StaticRow, TitledSection } from '@/components/ui';

function listSourceHosts({ timeLimit, contact }: CountryNote): string[] {
  const sources = [...timeLimit.sources, ...(contact ? [contact.source] : [])];
  return [...new Set(sources.map(getSourceHost))];
}

function CountrySources({ country }: { country: Country }) {
  const notes = listCountryNotes(country.code).filter((note) => listSourceHosts(note).length > 0);
  if (notes.length === 0) return null;
  return (
    <TitledSection title={country.name}>
      <RowGroup>
        {notes.map((note) => (
          <StaticRow
            key={note.title}
            label={note.title}
            description={listSourceHosts(note).join('\n')}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

export function TimeLimitSourcesScreen() {
  return (
    <Page title="Where the time limits come from">
      <AppText>
        We read each time limit and phone number in Things to sort out on an official web page, in
        January 2027. They were saved copies, and some were many years old. Where we could read no
        such page, we give no date, and say to ask soon.
      </AppText>
      <AppText>
        We have not rung these offices, and no lawyer has checked the list. Rules change, and there
        may be help that we have missed.
      </AppText>
      {COUNTRIES.map((country) => (
        <CountrySources key={country.code} country={country} />
      ))}
    </Page>
  );
}
