import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

const SADAG_HELPLINES_PAGE =
  'sadag.org/index.php?option=com_content&view=article&id=3141:world-mental-health-day-7-october-2020&catid=149:press-releases&Itemid=601';

export const SOUTH_AFRICA: Country = {
  code: 'ZA',
  name: 'South Africa',
  crisisLine: {
    name: 'SADAG Suicide Crisis Helpline',
    phone: '0800 567 567',
    hours: ALWAYS_OPEN,
    source: SADAG_HELPLINES_PAGE,
  },
  emergency: {
    phone: '112',
    note: 'From a mobile phone.',
    source: 'westerncape.gov.za/gc-news/416/49639',
  },
  services: [
    {
      category: 'bereavement',
      name: 'SADAG Mental Health Helpline',
      description:
        'Free counselling by phone for any distress. SADAG also runs free support groups.',
      phone: '0800 21 22 23',
      hours: '8 a.m. to 8 p.m.',
      website: 'sadag.org',
      source: SADAG_HELPLINES_PAGE,
    },
    {
      category: 'bereavement',
      name: 'Grace Counselling',
      description: 'Christian volunteers offer grief counselling, online or in person.',
      website: 'gracecounselling.org.za',
      source: 'gracecounselling.org.za/resources/grief',
    },
    {
      category: 'widows',
      name: 'Widowed Women of South Africa',
      description: 'Widows offer one another friendship and someone to listen.',
      source: 'sowetanlive.co.za/news/2008-06-05-life-without-their-hubbies',
    },
    {
      category: 'children',
      name: 'Khululeka Grief Support',
      description: 'Groups and counselling for grieving children and teenagers, in Cape Town.',
      website: 'khululeka.org',
      source:
        'plainsman.co.za/news/2025-11-05-khululeka-grief-support-marks-two-decades-of-helping-children-heal',
    },
    {
      category: 'children',
      name: 'Childline South Africa',
      description:
        'Free counselling by phone for children, and for adults who are worried about one.',
      phone: '116',
      hours: ALWAYS_OPEN,
      website: 'childlinesa.org.za',
      source:
        'childlinesa.org.za/media-statement-childline-south-africa-national-office-new-look-new-number',
    },
    {
      category: 'suicideLoss',
      name: 'SOLOS, Durban',
      description: 'A group for anyone bereaved by suicide. It also meets by video call.',
      source:
        'citizen.co.za/berea-mail/news-headlines/local-news/2022/11/19/local-organisation-offers-suicide-support-group-open-to-all',
    },
  ],
};
