/* Every color has a word or a line style beside it, so a black and white copy loses nothing. */
@font-face {
  font-family: Rubik;
  src: url(Rubik_400Regular.ttf);
}
@font-face {
  font-family: Rubik;
  font-weight: 700;
  src: url(Rubik_600SemiBold.ttf);
}
@page {
  margin: 16mm 8mm 16mm 18mm;
  font:
    8pt Rubik,
    sans-serif;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    padding-right: 5mm;
  }
  @top-right {
    padding-right: 5mm;
  }
}

body {
  --tone: #1a202c;
  --inset: 0mm;
  margin: 0 5mm 0 0;
  font:
    1rem/1.35 Rubik,
    sans-serif;
  font-variant: tabular-nums no-common-ligatures;
  overflow-wrap: break-word;
}
.warning {
  --tone: #c53030;
}
.caution {
  --tone: #a35a00;
}
section + section {
  break-before: page;
}
h2,
h3,
h4,
.heading,
.label {
  margin: 0;
  font-weight: 700;
  break-after: avoid;
}
h2 {
  margin-bottom: 0.6em;
}
h4 {
  padding-top: 0.5em;
  font-size: 0.9em;
}
a {
  color: inherit;
  text-decoration: none;
}
ol,
ul {
  margin: 0;
  padding-left: 2em;
}
table {
  width: 100%;
  border-collapse: collapse;
}
.label {
  color: var(--tone);
  font-size: 0.72em;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.cover {
  padding-top: 8em;
}
.cover .operator {
  font-size: 1.5em;
}
.cover h1 {
  margin: 0;
  padding-bottom: 0.4em;
  border-bottom: 1.5mm solid #2b6cb0;
  font-size: 4em;
}
.cover h1 span {
  display: block;
  font-size: 0.5em;
}
.cover dl {
  display: grid;
  grid-template-columns: 8em 1fr;
  gap: 0.4em;
  margin: 2em 0;
  font-size: 1.4em;
}
.cover dd {
  margin: 0;
  font-weight: 700;
}
.contents .label {
  padding-top: 0.6em;
}
.contents .page {
  text-align: right;
}

.page {
  display: inline-block;
  flex: none;
  width: 2ch;
  white-space: nowrap;
}
.reference {
  font-size: 0.85em;
  font-weight: 400;
  white-space: nowrap;
}

.document {
  margin-bottom: 1.5em;
  table-layout: fixed;
}
.document + .document {
  break-inside: avoid;
}
.document > thead td {
  padding: 0.4em 0.7em;
  border-left: 2mm solid var(--tone);
  background: #edf2f7;
}
.document > tbody > tr > td {
  padding: 0.4em 0 0;
}
.end {
  margin-top: 0.6em;
  padding-top: 0.4em;
  border-top: 1mm double;
  text-align: center;
  break-before: avoid;
  break-after: auto;
}
.line {
  padding: 0.2em 0;
  break-inside: avoid;
}
.actionBlock {
  margin-top: 0.4em;
}
.section {
  margin-top: 0.6em;
  border-bottom: 0.3mm solid;
}
.action {
  display: flex;
  align-items: baseline;
  /* The last dot of a leader must not read as a decimal point. */
  gap: 0.7em;
}
.action > span {
  min-width: 0;
}
/* Its baseline is its last line, from which the leader then runs to the response's first. */
.challenge {
  display: inline-block;
  max-width: 100%;
}
.action > .leader {
  flex: 1 0 1.5em;
  border-bottom: 0.3mm dotted;
}
.response {
  flex: none;
  max-width: 55%;
  font-weight: 700;
  text-align: right;
}
.tag,
.ecam {
  padding: 0 0.4em;
  border: 0.25mm solid;
  border-radius: 1mm;
  color: var(--tone);
  font-size: 0.8em;
  font-weight: 700;
}
.tag {
  display: inline-block;
}
.condition::before {
  content: '• ';
}
.branch {
  margin-left: 0.2em;
  padding-left: 0.9em;
  border-left: 0.4mm solid #718096;
}
.frame {
  --inset: 2mm;
  margin: 0.4em 0;
  padding: 1.5mm;
  border: 0.5mm solid;
}
.deferred {
  border-style: dashed;
}
.callout,
.reminder {
  margin: 0.4em 0;
  padding: 0.4em 0.7em;
  border: 0.25mm solid var(--tone);
}
.callout {
  border-left-width: 1.2mm;
}
.callout.note {
  border-left-width: 0.25mm;
}
.reminder {
  border-style: dashed;
}
.figure {
  font-size: 0.85em;
  text-align: center;
}
.figure img {
  display: block;
  max-width: 80%;
  max-height: 40em;
  margin: 0.4em auto;
  background: #a0aec0;
}

.data {
  margin: 0.2em 0;
  border-bottom: 0.25mm solid #718096;
  font-size: 0.85em;
}
.data tr {
  break-inside: avoid;
}
.data :is(th, td) {
  padding: 0.25em 0.5em;
  border: 0.25mm solid #718096;
  border-bottom: none;
  text-align: left;
  vertical-align: top;
}
.data .continuation {
  border-top: none;
}
.data th {
  background: #edf2f7;
}

.revised {
  position: relative;
}
.revised:not(tr)::after,
tr.revised > :last-child::after {
  content: '';
  position: absolute;
  top: 0;
  right: calc(-3.5mm - var(--inset));
  bottom: 0;
  border-right: 1mm solid #000;
}
