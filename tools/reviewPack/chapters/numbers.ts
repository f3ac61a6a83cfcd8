import {
  COUNTRIES,
  html,
  type Country,
  type Helpline,
  type Html,
  type SupportService,
} from '../../../packages/shared/src';
import { formatParagraphs, formatRemark, formatSourceLink, formatSubheading } from '../blocks';
import { createReference } from '../references';
import type { Chapter, Section } from '../types';

type Listing = Partial<Helpline & SupportService> & Pick<Helpline, 'name' | 'source'>;

function formatListing({
  category,
  name,
  phone,
  acceptsText,
  description,
  note,
  hours,
  website,
  source,
}: Listing): Html {
  const blocks = [
    formatSubheading(name),
    phone ? html`<p>${acceptsText ? 'Call or text' : 'Call'} <b>${phone}</b></p>` : null,
    formatParagraphs(description ?? '', note ?? ''),
    formatRemark('Hours', hours ?? (category && phone && 'not known')),
    formatRemark('Website', website),
    formatRemark('Source', formatSourceLink(source)),
  ];
  return html`<div class="fact">${blocks}</div>`;
}

function createCountrySection({ code, name, crisisLine, emergency, services }: Country): Section {
  const entries = [
    {
      reference: createReference('numbers', code),
      title: 'In a crisis',
      blocks: [crisisLine, { name: 'Emergency', ...emergency }].map(formatListing),
    },
    {
      reference: createReference('services', code),
      title: 'People who can help',
      blocks: services.map(formatListing),
    },
  ];
  return { title: name, entries: entries.filter(({ blocks }) => blocks.length > 0) };
}

export function createNumbersChapter(): Chapter {
  return {
    id: 'numbers',
    title: 'Phone numbers, by country',
    summary:
      'Crisis lines, emergency numbers and bereavement services, each with the page it was read on. The pages were saved copies, some of them years old, and a few are news reports. No number has been rung. Numbers for paperwork are with the deadlines.',
    sections: COUNTRIES.map(createCountrySection),
  };
}
