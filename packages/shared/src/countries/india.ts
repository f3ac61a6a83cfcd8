import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const INDIA: Country = {
  code: 'IN',
  name: 'India',
  crisisLine: {
    name: 'Tele-MANAS',
    phone: '14416',
    hours: ALWAYS_OPEN,
    source:
      'theshillongtimes.com/2025/02/07/tele-manas-mental-health-helpline-handles-over-18-1-lakh-calls-centre',
  },
  emergency: {
    phone: '112',
    source: 'alappuzha.keralapolice.gov.in/home/page/award/10',
  },
  services: [
    {
      category: 'bereavement',
      name: 'Elderline',
      description:
        'A free government line for older people. It listens, and gives guidance on pensions and the law.',
      phone: '14567',
      hours: 'Every day, 8 a.m. to 8 p.m.',
      website: 'elderline.dosje.gov.in',
      source: 'elderline.dosje.gov.in/index.php/faq',
    },
    {
      category: 'bereavement',
      name: 'Sukh-Dukh Helpline',
      description: 'Free grief counselling by phone, in eight languages. Pallium India runs it.',
      phone: '759 4052 605',
      website: 'palliumindia.org',
      source: 'palliumindia.org/2021/06/june-2021',
    },
    {
      category: 'widows',
      name: 'Ekal Nari Shakti Sangathan',
      description:
        'In Rajasthan, widows help one another with pensions, property and ill treatment.',
      website: 'strongwomenalone.org',
      source: 'strongwomenalone.org/association.html',
    },
    {
      category: 'children',
      name: 'Childline',
      description: 'A free emergency line for any child in distress, or an adult ringing for one.',
      phone: '1098',
      hours: ALWAYS_OPEN,
      website: 'childlineindia.org',
      source: 'childlineindia.org/a/about/childline-india',
    },
    {
      category: 'suicideLoss',
      name: 'Connecting Trust, Pune',
      description: 'Trained volunteers listen to people bereaved by suicide.',
      source: 'thepunekar.com/2015/06/connecting-the-call-to-life',
    },
  ],
};
