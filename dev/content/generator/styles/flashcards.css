@page {
  size: A4;
  margin: 0;
}
.sheet {
  position: relative;
  width: 210mm;
  height: 296mm;
  padding: 14mm 15mm;
  break-after: page;
}
.sheet:last-child {
  break-after: auto;
}
header,
footer {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  color: #5c5a55;
  font-size: 10pt;
}
header {
  margin-bottom: 6mm;
}
footer {
  position: absolute;
  inset: auto 15mm 11mm;
}
h1 {
  color: var(--deep);
  font-size: 22pt;
}
article {
  display: grid;
  grid-template-columns: 1fr 1fr;
  height: 58mm;
  margin-bottom: 3.5mm;
  overflow: hidden;
  border: 0.3mm solid var(--bright);
  border-radius: 4mm;
}
.front,
.back {
  display: grid;
  align-content: center;
}
.front {
  justify-items: center;
  border-right: 0.3mm dashed var(--bright);
}
.front img {
  width: 22mm;
  height: 22mm;
  margin-bottom: 3mm;
  object-fit: contain;
}
h2 {
  color: var(--deep);
  font-size: 25pt;
}
.phonetics {
  color: #5c5a55;
  font-size: 12pt;
}
.back {
  gap: 2mm;
  padding: 0 7mm;
  background: var(--tint);
  font-size: 10.5pt;
  line-height: 1.45;
}
h3 {
  color: var(--deep);
  font-size: 17pt;
}
.translation {
  color: #5c5a55;
  font-size: 9.5pt;
}
