@font-face {
  font-family: Atkinson;
  src: url('fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}
@font-face {
  font-family: Atkinson;
  font-weight: bold;
  src: url('fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

:root {
  --accent: #0f766e;
  --muted: #404e63;
  --rule: #cbd5e1;
  font:
    131.25%/1.5 Atkinson,
    sans-serif;
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 1rem 1rem 4rem;
  background: #fff;
  color: #0f172a;
}

h1,
h2,
h3,
h4 {
  line-height: 1.2;
  break-after: avoid;
}
h1 {
  margin: 1.4rem 0 0.7rem;
  font-size: 1.9rem;
}
h2 {
  margin: 1.3rem 0 0.4rem;
  color: var(--accent);
  font-size: 1.3rem;
}
h3 {
  margin: 0;
  font-size: 1.2rem;
}
h4 {
  margin: 1rem 0 0.3rem;
  font-size: 1rem;
}
p,
ol,
ul,
table,
figure {
  margin: 0.6rem 0;
}
a {
  color: var(--accent);
  text-underline-offset: 0.15em;
}
li,
tr,
figure,
.fact {
  break-inside: avoid;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.3rem 1.2rem;
  align-items: baseline;
}
header {
  justify-content: space-between;
  break-inside: avoid;
  break-after: avoid;
}

article {
  margin-top: 1.4rem;
  padding-top: 0.9rem;
  border-top: 1px solid var(--rule);
}
article header {
  margin-bottom: 0.6rem;
}
/* A script or a list of facts can run over several pages, so it starts wherever there is room. */
article:not(:has(.script, .fact, li:nth-child(16))) {
  break-inside: avoid;
}

.chapter h2 {
  margin-top: 2.2rem;
  font-size: 1.5rem;
}
.chapter h2 + article {
  margin-top: 0;
  border-top: 2px solid var(--accent);
}

.reference {
  padding: 0.05rem 0.4rem;
  border: 1px solid var(--accent);
  border-radius: 0.4rem;
  background: #f0fdfa;
  color: var(--accent);
  font-size: 0.85rem;
  text-decoration: none;
}
p .reference {
  white-space: nowrap;
}

.remark,
.pause {
  margin: 0.15rem 0;
  color: var(--muted);
  font-size: 0.86rem;
}
.pause {
  white-space: nowrap;
}
.fact p:not(.remark) {
  margin: 0.3rem 0;
}
.source {
  overflow-wrap: anywhere;
}
.script {
  padding-left: 0.9rem;
  border-left: 3px solid #5eead4;
}

audio {
  display: block;
  width: 100%;
  margin-top: 0.3rem;
}
figcaption {
  overflow-wrap: anywhere;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.35rem 0.9rem 0.35rem 0;
  border-bottom: 1px solid var(--rule);
  text-align: left;
  vertical-align: baseline;
}
thead {
  color: var(--muted);
  font-size: 0.86rem;
}
tbody th {
  min-width: 7rem;
  font-weight: normal;
}

@page {
  margin: 16mm 20mm 18mm;
  @bottom-right {
    content: counter(page);
    font:
      12pt Atkinson,
      sans-serif;
  }
}

@media print {
  :root {
    font-size: 14pt;
    line-height: 1.35;
  }
  body {
    max-width: none;
    padding: 0;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  audio,
  nav,
  body > header a {
    display: none;
  }
  figure,
  header + .remark {
    margin: 0;
    break-after: avoid;
  }
  h1 {
    margin-top: 0.5rem;
  }
  .contents,
  .chapter:not(:first-child) {
    break-before: page;
  }
}
