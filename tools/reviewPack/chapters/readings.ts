import { READINGS, renderMessage, type Reading } from '../../../packages/shared/src';
import { formatParagraphs, formatRemark, formatSourceLink, formatSubheading } from '../blocks';
import { formatPlayer } from '../recordings';
import { formatPieceLink, getPieceReference } from '../references';
import { formatSuitability } from '../suitability';
import type { Chapter, Entry } from '../types';
import { UNCONFIRMED_STATEMENTS } from '../unconfirmedStatements';

function createReadingEntry(reading: Reading): Entry {
  const { body, message, nextIds, sources = [] } = reading.loadDetails();
  return {
    reference: getPieceReference(reading),
    title: reading.title,
    blocks: [
      formatRemark('Listed as', reading.summary),
      formatSuitability(reading),
      formatRemark('Warning shown first', reading.contentWarning),
      formatPlayer(reading.audioAsset),
      formatParagraphs(body),
      ...(message
        ? [formatSubheading(message.label), formatParagraphs(renderMessage(message.text, null))]
        : []),
      formatRemark('Leads to', ...nextIds.map(formatPieceLink)),
      formatRemark('Please check', UNCONFIRMED_STATEMENTS[reading.id]),
      formatRemark('Compared with', ...sources.map(formatSourceLink)),
    ],
  };
}

function getSectionTitle({ category, circumstanceIds, topicIds }: Reading): string {
  if (category === 'safety') return 'Offered in Help now';
  if (topicIds.includes('isThisNormal')) return 'Is this normal?';
  return circumstanceIds ? 'Her circumstances' : 'Daily life';
}

export function createReadingsChapter(): Chapter {
  return {
    id: 'readings',
    title: 'Readings',
    summary: 'Short pieces to read or hear. Some are about suicide.',
    sections: [...new Set(READINGS.map(getSectionTitle))].map((title) => ({
      title,
      entries: READINGS.filter((reading) => getSectionTitle(reading) === title).map(
        createReadingEntry
      ),
    })),
  };
}
