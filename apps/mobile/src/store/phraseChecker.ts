import { mentionsSelfHarm } from '@linden/shared';

/** Keeps its last result, because a field and then its autosave check the same text. */
export function createPhraseChecker(): (text: string) => boolean {
  let lastCheck = { text: '', isFlagged: false };
  return (text) => {
    if (text === '') return false;
    if (text !== lastCheck.text) lastCheck = { text, isFlagged: mentionsSelfHarm(text) };
    return lastCheck.isFlagged;
  };
}
