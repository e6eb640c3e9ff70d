@page {
  size: 210mm 280mm;
  margin: 0;
}
main {
  counter-reset: page-number 1;
}
.cover-page {
  display: block;
  width: 210mm;
  height: 279.8mm;
}
.page {
  position: relative;
  width: 210mm;
  height: 279.8mm;
  padding: 16mm;
  border-top: 4mm solid var(--bright);
  break-before: page;
  counter-increment: page-number;
  font-size: 10pt;
  line-height: 1.65;
}
.page::after {
  content: 'Moonread 月讀英語　' counter(page-number);
  position: absolute;
  right: 16mm;
  bottom: 9mm;
  color: #5c5a55;
  font-size: 8pt;
}
footer {
  position: absolute;
  bottom: 9mm;
  color: #5c5a55;
  font-size: 8pt;
}
small,
b,
h1,
h2,
h3 {
  color: var(--deep);
}
h1 {
  margin: 2mm 0 6mm;
  font-size: 28pt;
}
h2 {
  margin: 6mm 0 3mm;
  padding-bottom: 1.5mm;
  border-bottom: 0.4mm solid var(--shade);
  font-size: 14pt;
}

.contents-row {
  display: grid;
  grid-template-columns: 56mm 1fr auto;
  gap: 7mm;
  align-items: center;
  padding: 4mm 0;
  font-size: 11pt;
}
.contents-row img,
.opener img {
  width: 100%;
  border-radius: 3mm;
}
.contents-row h3 {
  font-size: 17pt;
}
.study-steps {
  padding-left: 5mm;
  font-size: 11pt;
  line-height: 2;
}

.opener {
  display: grid;
  grid-template-columns: 1fr 84mm;
  gap: 8mm;
  align-items: center;
  margin-bottom: 9mm;
  font-size: 13pt;
}
.opener h1 {
  margin-bottom: 2mm;
  text-wrap: balance;
}
.reading {
  display: grid;
  grid-template-columns: 1fr 50mm;
  gap: 8mm;
  align-items: start;
}
article {
  font: 13pt / 1.7 Fraunces;
}
article p {
  margin-bottom: 4mm;
}
article p:first-child::first-letter {
  margin-right: 2mm;
  color: var(--bright);
  font-weight: 700;
  initial-letter: 2;
}
aside {
  padding: 5mm;
  border-radius: 3mm;
  background: var(--tint);
  line-height: 1.5;
}
aside h2 {
  margin-top: 0;
}
aside p {
  margin-top: 3.5mm;
}
aside b {
  display: block;
  font-size: 11.5pt;
}

.notes {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4mm;
  font-size: 9.5pt;
  line-height: 1.55;
}
.notes > div {
  padding: 3.5mm 4mm;
  border-radius: 3mm;
  background: var(--tint);
}
.notes h3 {
  margin-bottom: 1.5mm;
  font-size: 12.5pt;
}
blockquote {
  margin-top: 2mm;
  padding-left: 2.5mm;
  border-left: 0.7mm solid var(--bright);
}
.quiz {
  padding-left: 5mm;
}
.quiz > li {
  margin-bottom: 2mm;
}
.quiz ol {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6mm;
  list-style: upper-alpha inside;
}
.translation {
  columns: 2;
  column-gap: 7mm;
  font-size: 9pt;
}
.translation p {
  margin-bottom: 1.5mm;
  text-align: justify;
}
