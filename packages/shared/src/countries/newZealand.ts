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
      name: 'Citizens Advice Bureau',
      description: 'Helps you find a grief counsellor or a bereavement group near you.',
      website: 'cab.org.nz',
      source: 'cab.org.nz/vat/fp/d/Pages/Bereavementgrief.aspx',
    },
    {
      category: 'children',
      name: 'Skylight',
      description: 'Counselling and support packs for grieving children and their families.',
      website: 'skylight.org.nz',
      source: 'skylight.org.nz/other-pages/our-story',
    },
    {
      category: 'suicideLoss',
      name: 'Waves',
      description: 'An eight-week group for adults bereaved by suicide, held in several regions.',
      source: 'lakesdhb.govt.nz/our-services/waves-programme',
    },
  ],
};
