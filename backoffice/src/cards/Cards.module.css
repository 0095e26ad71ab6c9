@page a4 {
  size: a4;
  margin: 0;
}

@page letter {
  size: letter;
  margin: 0;
}

/* Named on the body, because an element outside a named page would start a blank one. */
body:has(.sheet[data-paper='a4']) {
  page: a4;
}

body:has(.sheet[data-paper='letter']) {
  page: letter;
}

/* Two columns of five cards, centred on the paper. */
.sheet {
  display: grid;
  grid-template: repeat(5, var(--card-height)) / repeat(2, var(--card-width));
  place-content: center;
  background: var(--color-surface);

  &[data-paper='a4'] {
    --card-width: 85mm;
    --card-height: 54mm;
    width: 210mm;
    height: 296mm;
  }

  &[data-paper='letter'] {
    --card-width: 3.5in;
    --card-height: 2in;
    width: 8.5in;
    height: 10.96in;
  }

  & + & {
    break-before: page;
  }
}

.card {
  display: flex;
  align-items: center;
  padding: 0 2mm 0 5mm;
  overflow: hidden;
  outline: 0.2mm dashed var(--color-border-strong);
  outline-offset: -0.1mm;
}

.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  min-width: 0;
  height: 40mm;
  line-height: 1.15;
  overflow-wrap: anywhere;
}

.symbol {
  flex: none;
  width: 40mm;
  height: 40mm;
}

.code {
  font-feature-settings: 'ss02';
  font-size: 13pt;
  font-weight: 700;
  letter-spacing: 0.14em;
}

@media screen {
  .sheet {
    margin: 24px auto;
    box-shadow: 0 2px 12px rgb(0 0 0 / 10%);
    content-visibility: auto;
  }
}
