import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const NEW_ZEALAND: Country = {
  code: 'NZ',
  name: 'New Zealand',
  crisisLine: {
    name: 'Need to talk? 1737',
    phone: '1737',
    acceptsText: true,
    hours: ALWAYS_OPEN,
    source:
      'health.govt.nz/news-media/news-items/phone-counselling-service-busy-following-christchurch-tragedy',
  },
  emergency: { phone: '111', source: 'police.govt.nz' },
  services: [
    {
      category: 'bereavement',
      name: 'The Grief Centre',
      description: 'Support with loss and grief. This number is its office in Auckland.',
      phone: '0800 331 333',
      website: 'griefcentre.org.nz',
      source: 'griefcentre.org.nz/hiring-terms',
    },
    {
      category: 'bereavement',
      name: 'Samaritans',
      description: 'A free, confidential line. Volunteers listen if you are lonely or low.',
      phone: '0800 72 66 66',
      hours: ALWAYS_OPEN,
      website: 'samaritans.org.nz',
      source: 'samaritans.org.nz/?p=1350',
    },
    {
      category: 'bereavement',
      name: 'Victim Support',
      description:
        'If a crime caused the death: someone to listen, and help with your rights and the courts.',
      phone: '0800 842 846',
      website: 'victimsupport.org.nz',
      source: 'victimsupport.org.nz/practical-information/support-through-bereavement',
    },
    {
      category: 'bereavement',
      name: 'Citizens Advice Bureau',
      description: 'Helps you find a grief counsellor or a bereavement group near you.',
      website: 'cab.org.nz',
      source: 'cab.org.nz/vat/fp/d/Pages/Bereavementgrief.aspx',
    },
    {
      category: 'widows',
      name: 'Widowed, Separated and Divorced, Kapiti',
      description:
        'A ten-week group on the Kapiti Coast, led by people who once came to it themselves.',
      source:
        'volunteerkapiti.org.nz/articles/widowed-separated-and-divorced-kapiti-group-facilitators-volunteer-story-competition',
    },
    {
      category: 'children',
      name: 'Skylight',
      description: 'Counselling and support packs for grieving children and their families.',
      website: 'skylight.org.nz',
      source: 'skylight.org.nz/other-pages/our-story',
    },
    {
      category: 'children',
      name: "0800 What's Up",
      description: 'Free counselling by phone for children and teenagers, run by Barnardos.',
      phone: '0800 942 8787',
      hours: 'Weekdays, noon to 11 p.m. Weekends, 3 p.m. to 11 p.m.',
      website: 'whatsup.co.nz',
      source: 'whatsup.co.nz/node/21',
    },
    {
      category: 'suicideLoss',
      name: 'Waves',
      description: 'An eight-week group for adults bereaved by suicide, held in several regions.',
      source: 'lakesdhb.govt.nz/our-services/waves-programme',
    },
  ],
};
