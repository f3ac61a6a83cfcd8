import { getReading, html, type Html } from '../../packages/shared/src';
import { formatPieceLink, getPieceReference } from './references';
import { UNCONFIRMED_STATEMENTS } from './unconfirmedStatements';

export function formatIntroduction(): Html {
  return html`
    <h1>Linden: a pack for reviewers</h1>
    <p>
      Linden is a phone app that helps a widow through grief. It is self-help, and nobody sees what
      she writes. An AI model wrote its words, and its voice is synthetic. No clinician or widowed
      reader has reviewed it yet.
    </p>
    <p>
      <b>Some of this is about suicide.</b> Skip what you like, and stop when you like. Reading even
      one part is a real help to us. If it stirs things up, the last part lists
      <a href="numbers.html">people to talk to</a>.
    </p>
    <h2>If you are widowed</h2>
    <p>
      Start with the <a href="notes.html">weekly notes</a> or the
      <a href="readings.html">readings</a>, and listen to a few.
    </p>
    <ul>
      <li>Does it ring true? Would it have hurt, at the time it is meant for?</li>
      <li>Does it assume something about you, your partner or your faith?</li>
      <li>Could you bear this voice at 3 a.m.? What is missing?</li>
    </ul>
    <h2>If you are a clinician</h2>
    <p>
      Start with <a href="crisis.html">Help now and the safety plan</a>, and the four parts after
      it.
    </p>
    <ul>
      <li>Is anything wrong, or unsafe for someone alone?</li>
      <li>Does it send her to a doctor or a crisis line soon enough?</li>
      <li>Does it diagnose, or promise more than it can?</li>
    </ul>
    <h2>How to refer to a piece</h2>
    <p>
      Each piece has a reference, such as
      <span class="reference">${getPieceReference(getReading('panicAttacks'))}</span>. Give that,
      quote a few words, and say whether they are <b>unsafe</b>, <b>wrong</b> or
      <b>could be better</b>. Send your notes to whoever gave you this pack, with the edition at the
      top of this page.
    </p>
  `;
}

export function formatReviewerNotes(): Html {
  const statements = Object.entries(UNCONFIRMED_STATEMENTS).map(
    ([readingId, statement]) =>
      html`<li>
        <p><b>${formatPieceLink(readingId)}</b><br />${statement}</p>
      </li>`
  );
  return html`
    <h2>Medical statements to check first</h2>
    <p>
      An AI model compared the readings with the opening of saved web pages, which each reading
      lists. It did not find these on the page of a public health body:
    </p>
    <ul>
      ${statements}
    </ul>
    <h2>As you read</h2>
    <ul>
      <li>Lines in smaller type are for you. A line down the margin marks spoken words.</li>
      <li>
        Where you see "your partner", she sees the name, if she gave one. The recordings use no
        name.
      </li>
      <li>
        The pack leaves out pictures, buttons and short instructions on the screens. To judge those,
        ask to try the app.
      </li>
      <li>
        The five skills come from the World Health Organization's
        <i>Doing What Matters in Times of Stress</i>. WHO did not make, review or endorse this app.
      </li>
    </ul>
  `;
}
