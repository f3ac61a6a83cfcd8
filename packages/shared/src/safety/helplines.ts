import type { Preferences } from '../records';

interface Helpline {
  name: string;
  /** Digits, grouped with spaces for display. */
  phone: string;
  /** Whether `phone` also receives SMS. */
  acceptsText: boolean;
  note?: string;
  /** The public site or page that listed `phone`, without a URL scheme. */
  source: string;
  /** The date (YYYY-MM-DD) on which a stored copy of `source` was read. */
  checkedOn: string;
}

interface CountryHelplines {
  countryCode: Exclude<Preferences['helplineCountry'], 'other' | null>;
  countryName: string;
  crisisLine: Helpline;
  emergency: Helpline;
}

export const COUNTRY_HELPLINES: readonly CountryHelplines[] = [
  {
    countryCode: 'US',
    countryName: 'United States',
    crisisLine: {
      name: '988 Suicide & Crisis Lifeline',
      phone: '988',
      acceptsText: true,
      source: 'samhsa.gov/find-help/988/faqs',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '911',
      acceptsText: false,
      source: '911.gov',
      checkedOn: '2027-01-07',
    },
  },
  {
    countryCode: 'CA',
    countryName: 'Canada',
    crisisLine: {
      name: '9-8-8 Suicide Crisis Helpline',
      phone: '988',
      acceptsText: true,
      source: 'cmhasaskatoon.ca/9-8-8',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '911',
      acceptsText: false,
      source: 'crtc.gc.ca',
      checkedOn: '2027-01-07',
    },
  },
  {
    countryCode: 'GB',
    countryName: 'United Kingdom',
    crisisLine: {
      name: 'Samaritans',
      phone: '116 123',
      acceptsText: false,
      source: 'samaritans.org/how-we-can-help/contact-samaritan',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '999',
      acceptsText: false,
      source: 'lpft.nhs.uk',
      checkedOn: '2027-01-07',
    },
  },
  {
    countryCode: 'IE',
    countryName: 'Ireland',
    crisisLine: {
      name: 'Samaritans',
      phone: '116 123',
      acceptsText: false,
      source: 'irishexaminer.com',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '112',
      acceptsText: false,
      note: '999 works too.',
      source: 'www2.hse.ie',
      checkedOn: '2027-01-07',
    },
  },
  {
    countryCode: 'AU',
    countryName: 'Australia',
    crisisLine: {
      name: 'Lifeline',
      phone: '13 11 14',
      acceptsText: false,
      source: 'lifeline.org.au',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '000',
      acceptsText: false,
      source: 'triplezero.gov.au',
      checkedOn: '2027-01-07',
    },
  },
  {
    countryCode: 'NZ',
    countryName: 'New Zealand',
    crisisLine: {
      name: 'Need to talk? 1737',
      phone: '1737',
      acceptsText: true,
      source: 'pegasus.health.nz',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '111',
      acceptsText: false,
      source: 'police.govt.nz',
      checkedOn: '2027-01-07',
    },
  },
  {
    countryCode: 'IN',
    countryName: 'India',
    crisisLine: {
      name: 'Tele-MANAS',
      phone: '14416',
      acceptsText: false,
      source: 'theshillongtimes.com',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '112',
      acceptsText: false,
      source: 'en.vikaspedia.in',
      checkedOn: '2027-01-08',
    },
  },
  {
    countryCode: 'ZA',
    countryName: 'South Africa',
    crisisLine: {
      name: 'SADAG Suicide Crisis Helpline',
      phone: '0800 567 567',
      acceptsText: false,
      source: 'pressreader.com/south-africa/the-star-early-edition',
      checkedOn: '2027-01-08',
    },
    emergency: {
      name: 'Emergency services',
      phone: '112',
      acceptsText: false,
      note: 'From a mobile phone.',
      source: 'mybroadband.co.za',
      checkedOn: '2027-01-07',
    },
  },
];
