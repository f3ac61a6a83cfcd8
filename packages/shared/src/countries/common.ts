export const ALWAYS_OPEN = 'Open day and night';

export const EUROPEAN_UNION_EMERGENCY = {
  phone: '112',
  source:
    'ec.europa.eu/digital-agenda/en/news/european-travellers-face-risks-abroad-%E2%80%93-half-unaware-they-can-call-%E2%80%9C112%E2%80%9D-emergencies-all-eu',
};
