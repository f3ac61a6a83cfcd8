import { ALWAYS_OPEN } from './common';
import type { Country } from './types';

export const IRELAND: Country = {
  code: 'IE',
  name: 'Ireland',
  crisisLine: {
    name: 'Samaritans',
    phone: '116 123',
    hours: ALWAYS_OPEN,
    source:
      'samaritans.org/samaritans-ireland/about/strategic-delivery-plan/about-samaritans-in-ireland',
  },
  emergency: { phone: '112', note: '999 works too.', source: 'www2.hse.ie' },
  services: [
    {
      category: 'bereavement',
      name: 'Irish Hospice Foundation',
      description: 'A free, confidential line for anyone who is bereaved, lately or long ago.',
      phone: '1800 80 70 77',
      hours: 'Monday to Friday, 10 a.m. to 1 p.m.',
      website: 'hospicefoundation.ie',
      source:
        'hospicefoundation.ie/bereavement-news/the-bereavement-support-line-service-is-here-for-you-this-christmas',
    },
    {
      category: 'widows',
      name: 'Widow.ie',
      description: 'A forum and stories, written by widows and widowers in Ireland.',
      website: 'widow.ie',
      source:
        'irishtimes.com/life-and-style/health-family/widowed-it-does-get-better-you-do-wake-up-without-a-heavy-heart-1.3651599',
    },
    {
      category: 'children',
      name: 'Barnardos Bereavement Helpline',
      description: 'Advice for anyone who is worried about a grieving child.',
      phone: '01 473 2110',
      hours: 'Monday to Thursday, 10 a.m. to noon',
      website: 'barnardos.ie',
      source: 'barnardos.ie/news/2017/december/meet-barnardos-bereavement-service-volunteers',
    },
    {
      category: 'suicideLoss',
      name: 'HUGG',
      description:
        'Groups that meet every fortnight across Ireland, for adults bereaved by suicide.',
      website: 'hugg.ie',
      source:
        'nsrf.ie/what-we-learned-about-hugg-peer-support-groups-for-people-bereaved-by-suicide',
    },
  ],
};
