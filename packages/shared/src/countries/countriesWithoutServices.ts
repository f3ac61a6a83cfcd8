import { ALWAYS_OPEN, EUROPEAN_UNION_EMERGENCY } from './common';
import type { Country } from './types';

export const COUNTRIES_WITHOUT_SERVICES: readonly Country[] = [
  {
    code: 'AT',
    name: 'Austria',
    crisisLine: {
      name: 'TelefonSeelsorge',
      phone: '142',
      hours: ALWAYS_OPEN,
      source: 'katholisch.at/telefonseelsorge',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'FI',
    name: 'Finland',
    crisisLine: {
      name: 'MIELI Crisis Helpline',
      phone: '09 2525 0111',
      hours: ALWAYS_OPEN,
      note: 'In Finnish. For English, ring 09 2525 0116 on Fridays, 9 a.m. to 1 p.m.',
      source: 'mieli.fi/helpline',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'FR',
    name: 'France',
    crisisLine: {
      name: 'Suicide prevention line',
      phone: '3114',
      hours: ALWAYS_OPEN,
      source: '3114.fr/que-se-passe-t-il-quand-je-contacte-le-3114',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'DE',
    name: 'Germany',
    crisisLine: {
      name: 'TelefonSeelsorge',
      phone: '0800 111 0 111',
      hours: ALWAYS_OPEN,
      source: 'ekkw.de/telefonseelsorge-seit-60-jahren-fuer-menschen-in-schwierigen-situationen-da',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'HK',
    name: 'Hong Kong',
    crisisLine: {
      name: 'Mental Health Support Hotline',
      phone: '18111',
      hours: ALWAYS_OPEN,
      source: 'news.gov.hk/eng/2023/12/20231227/20231227_162155_701.html',
    },
    emergency: { phone: '999', source: 'hkfsd.gov.hk/eng/source/safety/uambu.htm' },
    services: [],
  },
  {
    code: 'JM',
    name: 'Jamaica',
    crisisLine: {
      name: 'Suicide Prevention Helpline',
      phone: '888 639 5433',
      hours: ALWAYS_OPEN,
      source: 'dashboard.moh.gov.jm/blogs/lets-check-on-each-other',
    },
    emergency: {
      phone: '119',
      note: 'The police answer this number.',
      source: 'jis.gov.jm/jcf-urging-public-to-use-texting-service-for-emergencies-only-2',
    },
    services: [],
  },
  {
    code: 'NL',
    name: 'Netherlands',
    crisisLine: {
      name: '113 Suicide Prevention',
      phone: '113',
      hours: ALWAYS_OPEN,
      source: '113.nl/schoolopdracht',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'PH',
    name: 'Philippines',
    crisisLine: {
      name: 'NCMH Crisis Hotline',
      phone: '0917 899 8727',
      hours: ALWAYS_OPEN,
      source: 'doh.gov.ph/press-release/launch-of-the-ncmh-crisis-hotline',
    },
    emergency: { phone: '911', source: 'e911.gov.ph/executive-directors-message' },
    services: [],
  },
  {
    code: 'PT',
    name: 'Portugal',
    crisisLine: {
      name: 'SNS 24 counselling',
      phone: '808 24 24 24',
      hours: ALWAYS_OPEN,
      note: 'Choose option 4 for a psychologist.',
      source: 'sns24.gov.pt/en/servico/aconselhamento-psicologico-no-sns-24',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'SG',
    name: 'Singapore',
    crisisLine: {
      name: 'National mindline',
      phone: '1771',
      hours: ALWAYS_OPEN,
      source:
        'moh.gov.sg/newsroom/national-mindline-1771-to-provide--round-the-clock-support-for-mental-health',
    },
    emergency: {
      phone: '995',
      note: 'For an ambulance or a fire.',
      source: 'scdf.gov.sg/home/about-us/information-on-ems/scdf-emergency-medical-services',
    },
    services: [],
  },
  {
    code: 'SE',
    name: 'Sweden',
    crisisLine: {
      name: 'Mind suicide line',
      phone: '90101',
      hours: ALWAYS_OPEN,
      source:
        'newsroom.notified.com/mind-1/posts/pressreleases/vasterbotten-har-bast-psykisk-halsa-enligt-mi',
    },
    emergency: EUROPEAN_UNION_EMERGENCY,
    services: [],
  },
  {
    code: 'CH',
    name: 'Switzerland',
    crisisLine: {
      name: 'The Helping Hand',
      phone: '143',
      hours: ALWAYS_OPEN,
      source: 'winterthur.143.ch/Beratung/Beratungsangebot/Copy_of_Nacht',
    },
    emergency: {
      phone: '112',
      note: '144 goes straight to the ambulance service.',
      source: 'ch.ch/en/road-accident-what-should-i-do',
    },
    services: [],
  },
];
