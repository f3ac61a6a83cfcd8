import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const UNITED_KINGDOM: Country = {
  code: 'GB',
  name: 'United Kingdom',
  crisisLine: {
    name: 'Samaritans',
    phone: '116 123',
    hours: ALWAYS_OPEN,
    source: 'samaritans.org/how-we-can-help/contact-samaritan',
  },
  emergency: { phone: '999', source: 'londonambulance.nhs.uk/calling-us/calling-999' },
  services: [
    {
      category: 'bereavement',
      name: 'Cruse Bereavement Support',
      description:
        'A free helpline, answered by trained volunteers. For England, Wales and Northern Ireland.',
      phone: '0808 808 1677',
      website: 'cruse.org.uk',
      source: 'cruse.org.uk/year-cruse-support',
    },
    {
      category: 'bereavement',
      name: 'Cruse Scotland',
      description: 'A helpline, counselling and groups, however long ago the death was.',
      website: 'crusescotland.org.uk',
      source: 'crusescotland.org.uk/about-us/our-history.html',
    },
    {
      category: 'bereavement',
      name: 'Breathing Space',
      description: 'In Scotland, a free NHS line for anyone who feels low and wants to talk.',
      phone: '0800 83 85 87',
      hours: 'Monday to Thursday, 6 p.m. to 2 a.m. Friday 6 p.m. to Monday 6 a.m.',
      website: 'breathingspace.scot',
      source:
        'breathingspace.scot/news/2026/open-air-open-mind-find-calm-outdoors-this-breathing-space-day',
    },
    {
      category: 'widows',
      name: 'WAY Widowed and Young',
      description:
        'Meetings and a forum, if you were 50 or under when your partner died. There is a yearly fee.',
      website: 'widowedandyoung.org.uk',
      source: 'widowedandyoung.org.uk/membership-policy',
    },
    {
      category: 'children',
      name: 'Grief Encounter',
      description:
        'A free, confidential helpline for grieving children, young people and their families.',
      phone: '0808 802 0111',
      hours: 'Monday to Friday, 9 a.m. to 9 p.m.',
      website: 'griefencounter.org.uk',
      source: 'griefencounter.org.uk/news/a-statement-from-our-chair-of-trustees',
    },
    {
      category: 'suicideLoss',
      name: 'Survivors of Bereavement by Suicide',
      description: 'Groups, a support line and a forum, run by people bereaved in the same way.',
      website: 'uksobs.org',
      source:
        'therooftop.news/2022/11/19/bereavement-charity-unveils-national-suicide-loss-awareness-day',
    },
  ],
};
