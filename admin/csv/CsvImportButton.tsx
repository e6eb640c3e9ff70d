import Papa from 'papaparse';
import { useState } from 'react';

import { Button, Card, Notice, Row, SegmentedControl, Sheet, Text, useToast } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { formDictionary } from '../i18n/form';
import { pickFile, saveFile } from '../uploads/browserFiles';
import { MAX_CSV_BYTES, parseCsv, type CsvEncoding, type CsvFormat } from './parseCsv';

const ENCODINGS: CsvEncoding[] = ['big5', 'utf-8'];
const SHOWN_ROW_COUNT = 6;

interface CsvImportProps<Item> {
  format: CsvFormat<Item>;
  summarize: (item: Item) => string;
  onImport: (items: Item[]) => void;
}

export function CsvImportButton<Item>(props: CsvImportProps<Item>) {
  const strings = useDictionary(formDictionary);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon="grid-outline"
        label={strings.importCsv}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CsvImportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CsvImportSheet<Item>({
  format,
  summarize,
  onImport,
  onClose,
}: CsvImportProps<Item> & { onClose: () => void }) {
  const strings = useDictionary(formDictionary);
  const language = useLanguage();
  const { showError } = useToast();
  const [encoding, setEncoding] = useState<CsvEncoding>('big5');
  const [file, setFile] = useState<{ name: string; bytes: Uint8Array } | null>(null);
  const { items, problems, ignoredHeaders } = file
    ? parseCsv(file.bytes, encoding, format)
    : { items: [], problems: [], ignoredHeaders: [] };
  const headers = format.columns.map(({ header }) => header[language]);
  const hiddenRowCount = items.length + problems.length - SHOWN_ROW_COUNT;

  async function chooseFile() {
    const pickedFile = await pickFile(['csv', 'txt']);
    if (!pickedFile) return;
    // One byte past the limit is enough for parseCsv to refuse the file.
    const bytes = new Uint8Array(await pickedFile.slice(0, MAX_CSV_BYTES + 1).arrayBuffer());
    setFile({ name: pickedFile.name, bytes });
  }

  function saveTemplate() {
    const csv = Papa.unparse([headers, format.columns.map(({ example }) => example)]);
    // Excel reads a file without a byte order mark as Big5.
    saveFile('template.csv', new Blob([Papa.BYTE_ORDER_MARK, csv], { type: 'text/csv' }));
  }

  function importItems() {
    onImport(items);
    onClose();
  }

  const footer = items.length > 0 && <Button label={strings.csvAppend(items.length)} onPress={importItems} />;
  return (
    <Sheet isVisible title={strings.importCsv} onClose={onClose} footer={footer}>
      <Text variant="secondary" color="mutedText">
        {strings.csvColumns(headers)}
      </Text>
      <SegmentedControl
        label={strings.csvEncoding}
        options={ENCODINGS.map((value) => ({ value, label: strings.csvEncodings[value] }))}
        value={encoding}
        onChange={setEncoding}
      />
      <Row wrap>
        <Button
          variant="tinted"
          size="small"
          icon="document-outline"
          label={strings.chooseFile}
          onPress={() => void chooseFile().catch(showError)}
        />
        <Button
          variant="text"
          size="small"
          icon="download-outline"
          label={strings.csvTemplate}
          onPress={saveTemplate}
        />
      </Row>
      {file && <Text variant="label">{file.name}</Text>}
      {problems.slice(0, SHOWN_ROW_COUNT).map((problem) => (
        <Notice key={problem.en} tone="error" message={problem[language]} />
      ))}
      {ignoredHeaders.length > 0 && (
        <Notice tone="gold" icon="warning" message={strings.csvIgnored(ignoredHeaders)} />
      )}
      {items.length > 0 && (
        <Card>
          {items.slice(0, SHOWN_ROW_COUNT).map((item, index) => (
            <Text key={index} variant="secondary" numberOfLines={1}>
              {summarize(item)}
            </Text>
          ))}
        </Card>
      )}
      {hiddenRowCount > 0 && (
        <Text variant="secondary" color="mutedText">
          {strings.csvMoreRows(hiddenRowCount)}
        </Text>
      )}
    </Sheet>
  );
}
