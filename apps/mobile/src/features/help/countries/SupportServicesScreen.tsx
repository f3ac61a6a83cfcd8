import type { SupportCategory, SupportService } from '@linden/shared';

import { AppText, Column, Notice, Page, RowGroup, TitledSection } from '@/components/ui';

import { CountryGate } from './CountryGate';
import { SupportServiceRow } from './SupportServiceRow';

const SUPPORT_CATEGORIES: { category: SupportCategory; title: string }[] = [
  { category: 'bereavement', title: 'Help with grief' },
  { category: 'widows', title: 'Other widows' },
  { category: 'children', title: 'For children' },
  { category: 'suicideLoss', title: 'After a suicide' },
];

const LOCAL_GROUP_GUIDANCE =
  'A doctor, a hospice or a funeral director can tell you about groups near you.';

function ServiceList({ services }: { services: readonly SupportService[] }) {
  if (services.length === 0) {
    const message = `Linden lists no bereavement services for your country. ${LOCAL_GROUP_GUIDANCE}`;
    return <Notice icon="earth" tintName="sky" message={message} />;
  }
  return SUPPORT_CATEGORIES.map(({ category, title }) => {
    const rows = services
      .filter((service) => service.category === category)
      .map((service) => <SupportServiceRow key={service.name} {...service} />);
    return (
      <TitledSection key={category} title={title}>
        {rows.length > 0 ? (
          <RowGroup>{rows}</RowGroup>
        ) : (
          <AppText color="textMuted">{LOCAL_GROUP_GUIDANCE}</AppText>
        )}
      </TitledSection>
    );
  });
}

export function SupportServicesScreen() {
  return (
    <Page title="People who can help" subtitle="If it cannot wait, use Help now.">
      <CountryGate>
        {(country, changeCountryRow) => (
          <Column gap={20}>
            <ServiceList services={country?.services ?? []} />
            <RowGroup>{changeCountryRow}</RowGroup>
          </Column>
        )}
      </CountryGate>
    </Page>
  );
}
