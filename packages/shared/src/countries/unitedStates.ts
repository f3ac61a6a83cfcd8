import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const UNITED_STATES: Country = {
  code: 'US',
  name: 'United States',
  crisisLine: {
    name: '988 Suicide & Crisis Lifeline',
    phone: '988',
    acceptsText: true,
    hours: ALWAYS_OPEN,
    source: 'samhsa.gov/find-help/988/faqs',
  },
  emergency: { phone: '911', source: '911.gov' },
  services: [
    {
      category: 'bereavement',
      name: 'Friendship Line',
      description:
        'A free line for anyone aged 60 or over, or disabled, who is grieving or lonely. This number serves California.',
      phone: '888 670 1360',
      hours: ALWAYS_OPEN,
      website: 'ioaging.org',
      source: 'ioaging.org/friendship-line',
    },
    {
      category: 'bereavement',
      name: 'Hospice Foundation of America',
      description: 'Send a question about grief, and one of its experts answers in confidence.',
      website: 'hospicefoundation.org',
      source: 'hospicefoundation.org/common-questions',
    },
    {
      category: 'bereavement',
      name: 'TAPS',
      description:
        'If your partner ever served in the military: a helpline, and a mentor who is bereaved too.',
      phone: '800 959 8277',
      hours: ALWAYS_OPEN,
      website: 'taps.org',
      source: 'taps.org/suicideloss',
    },
    {
      category: 'widows',
      name: 'Soaring Spirits',
      description: 'Widowed people meet in local groups, online, and at Camp Widow weekends.',
      website: 'soaringspirits.org',
      source: 'widowsvoice.com/post/what-happens-when-widowed-people-gather-to-find-hope',
    },
    {
      category: 'children',
      name: 'Dougy Center',
      description:
        'Groups for grieving families in Portland, Oregon. Its website has free guides, and lists groups elsewhere.',
      phone: '503 775 5683',
      website: 'dougy.org',
      source: 'dougy.org',
    },
    {
      category: 'suicideLoss',
      name: 'American Foundation for Suicide Prevention',
      description: 'Conversations and gatherings with other people bereaved by suicide.',
      website: 'afsp.org',
      source: 'annual2023.afsp.org/loss-and-healing',
    },
  ],
};
