import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const CANADA: Country = {
  code: 'CA',
  name: 'Canada',
  crisisLine: {
    name: '9-8-8 Suicide Crisis Helpline',
    phone: '988',
    acceptsText: true,
    hours: ALWAYS_OPEN,
    source: 'n14.camh.ca/en/camh-news-and-stories/canada-health-minister-makes-first-visit-to-camh',
  },
  emergency: { phone: '911', source: 'crtc.gc.ca' },
  services: [
    {
      category: 'bereavement',
      name: 'Hospice Palliative Care Ontario',
      description: 'In Ontario, a free line that helps you find grief support near you.',
      phone: '833 621 0728',
      hours: 'Monday to Friday, 8:30 a.m. to 4:30 p.m.',
      website: 'hpco.ca',
      source: 'hpco.ca/grief-and-bereavement-supports',
    },
    {
      category: 'bereavement',
      name: 'MyGrief',
      description:
        'Free guides from Canadian Virtual Hospice, with the stories of other bereaved people.',
      website: 'mygrief.ca',
      source: 'healthenews.mcgill.ca/mygrief-ca-understanding-grief-and-loss',
    },
    {
      category: 'bereavement',
      name: 'BC Bereavement Helpline',
      description: 'In British Columbia, volunteers listen and help you find a group.',
      website: 'bcbh.ca',
      source: 'www2.gov.bc.ca/gov/content/life-events/death/after-death/get-support',
    },
    {
      category: 'widows',
      name: 'Hummingbird Centre for Hope',
      description: 'Widowed parents support one another. It is based in Ontario.',
      website: 'hummingbirdcentreforhope.com',
      source: 'hummingbirdcentreforhope.com/about',
    },
    {
      category: 'widows',
      name: 'Bereaved Families of Ontario, Toronto',
      description:
        'Groups for people whose partner has died, led by bereaved volunteers. Ring first to join.',
      phone: '416 440 0290',
      website: 'bfotoronto.ca',
      source: 'bfotoronto.ca/support',
    },
    {
      category: 'children',
      name: 'KidsGrief',
      description: 'Free guides for parents on talking with a child about a death.',
      website: 'kidsgrief.ca',
      source: 'cira.ca/blog/state-internet/using-internet-help-children-who-are-grieving',
    },
    {
      category: 'children',
      name: 'Kids Help Phone',
      description: 'Counsellors for children and young people, in English and French.',
      hours: ALWAYS_OPEN,
      website: 'kidshelpphone.ca',
      source: 'kidshelpphone.ca/get-involved/about-us/who-is-kids-help-phone',
    },
    {
      category: 'suicideLoss',
      name: 'Distress Centres, Toronto',
      description:
        'Support on your own or in a group, from trained volunteers. Many are bereaved by suicide themselves.',
      phone: '416 595 1716',
      website: 'torontodistresscentre.com',
      source: 'torontodistresscentre.com/suicide-loss',
    },
  ],
};
