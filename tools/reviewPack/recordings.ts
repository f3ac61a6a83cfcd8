import path from 'node:path';

import {
  formatMinutesSeconds,
  getNarrationScript,
  getRecordingTiming,
  html,
  type Html,
} from '../../packages/shared/src';
import { getAudioPath } from '../audio/audioPaths';

export const AUDIO_SUBDIRECTORY = 'audio';

/** Shorter pauses are the ordinary rhythm of speech. */
const MIN_SHOWN_PAUSE_SEC = 5;

export function formatPlayer(audioAsset: string): Html {
  const url = `${AUDIO_SUBDIRECTORY}/${path.basename(getAudioPath(audioAsset))}`;
  const duration = formatMinutesSeconds(getRecordingTiming(audioAsset).durationSec);
  return html`<figure>
    <figcaption class="remark"><b>Recording, ${duration}:</b> ${url}</figcaption>
    <audio controls preload="none" src="${url}"></audio>
  </figure>`;
}

/** Formats a player, and the script under it. */
export function formatRecording(audioAsset: string): Html {
  const { segments } = getNarrationScript(audioAsset);
  const paragraphs = segments.map(({ text, pauseSec }) => {
    const pause = html`<span class="pause">[${pauseSec} seconds of quiet]</span>`;
    return html`<p>${text} ${pauseSec >= MIN_SHOWN_PAUSE_SEC ? pause : null}</p>`;
  });
  return html`${formatPlayer(audioAsset)}
    <div class="script">${paragraphs}</div>`;
}
