import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const AUSTRALIA: Country = {
  code: 'AU',
  name: 'Australia',
  crisisLine: {
    name: 'Lifeline',
    phone: '13 11 14',
    hours: ALWAYS_OPEN,
    source: 'lifeline.org.au',
  },
  emergency: { phone: '000', source: 'triplezero.gov.au' },
  services: [
    {
      category: 'bereavement',
      name: 'National Association for Loss and Grief',
      description:
        'Free grief support by phone, across Australia. This number is its office in New South Wales.',
      phone: '02 6882 9222',
      website: 'nalag.org.au',
      source: 'nalag.org.au/august',
    },
    {
      category: 'widows',
      name: 'Solace',
      description:
        'Groups for anyone whose partner has died, however long ago. This website is for Western Australia.',
      website: 'solacegriefsupportwa.org.au',
      source: 'solacegriefsupportwa.org.au/about-us',
    },
    {
      category: 'widows',
      name: 'First Light Widowed Association',
      description: 'Events and company for people who were widowed young.',
      website: 'firstlight.org.au',
      source: 'firstlight.org.au/about-us',
    },
    {
      category: 'children',
      name: 'National Centre for Childhood Grief',
      description:
        'Counselling and groups for children from the age of three, and advice for parents.',
      website: 'childhoodgrief.org.au',
      source: 'childhoodgrief.org.au/faqs',
    },
    {
      category: 'children',
      name: 'Kids Helpline',
      description: 'Counsellors that a child or young person can ring about anything.',
      phone: '1800 55 1800',
      hours: ALWAYS_OPEN,
      website: 'yourtown.com.au',
      source: 'yourtown.com.au/kids-helpline-protects-children',
    },
    {
      category: 'suicideLoss',
      name: 'Jesuit Social Services',
      description:
        'In Victoria, counselling and groups for adults and children bereaved by suicide.',
      phone: '03 9421 7640',
      website: 'jss.org.au',
      source: 'jss.org.au/news-and-media/our-stories/bereavement-counselling-delivered-remotely',
    },
    {
      category: 'suicideLoss',
      name: 'StandBy Support After Suicide',
      description: 'Free support by phone or in person.',
      hours: 'Every day, 6 a.m. to 10 p.m.',
      website: 'standbysupport.com.au',
      source: 'report2024.youturn.org.au/suicide-prevention',
    },
  ],
};
