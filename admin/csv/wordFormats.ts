import { PART_OF_SPEECH_LABELS, PARTS_OF_SPEECH, type PartOfSpeech } from '@/domain/glossary/glossaryEntry';
import type { IssueSource } from '@/domain/publishing/issueSource';
import type { GlossaryEntrySource } from '@/domain/publishing/sourceFields';

import { normalizeLabel, type CsvFormat } from './parseCsv';

const PART_OF_SPEECH_ALIASES: Partial<Record<PartOfSpeech, string[]>> = {
  verb: ['vt', 'vi'],
  adjective: ['a'],
  adverb: ['ad'],
  phrase: ['ph', 'idiom'],
  preposition: ['介詞'],
};

function parsePartOfSpeech(text: string): PartOfSpeech | undefined {
  return PARTS_OF_SPEECH.find((partOfSpeech) =>
    [
      partOfSpeech,
      ...Object.values(PART_OF_SPEECH_LABELS[partOfSpeech]),
      ...(PART_OF_SPEECH_ALIASES[partOfSpeech] ?? []),
    ]
      .map(normalizeLabel)
      .includes(normalizeLabel(text)),
  );
}

export const glossaryCsvFormat: CsvFormat<GlossaryEntrySource> = {
  columns: [
    {
      name: 'term',
      header: { 'zh-TW': '單字', en: 'Word' },
      aliases: ['term', '英文', '字彙', '詞彙'],
      isRequired: true,
      example: 'lantern',
    },
    {
      name: 'partOfSpeech',
      header: { 'zh-TW': '詞性', en: 'Part of speech' },
      aliases: ['pos'],
      isRequired: true,
      example: 'n.',
    },
    {
      name: 'zh',
      header: { 'zh-TW': '中文', en: 'Meaning' },
      aliases: ['zh', 'Chinese', '解釋', '中文解釋', '中文意思'],
      isRequired: true,
      example: '燈籠',
    },
    { name: 'kk', header: { 'zh-TW': '音標', en: 'KK' }, aliases: ['KK 音標'], example: '' },
    { name: 'forms', header: { 'zh-TW': '其他寫法', en: 'Other forms' }, aliases: ['forms'], example: '' },
  ],
  parseRow(getCell) {
    const partOfSpeech = parsePartOfSpeech(getCell('partOfSpeech'));
    if (!partOfSpeech) {
      const text = getCell('partOfSpeech');
      return {
        problem: {
          'zh-TW': `看不懂詞性「${text}」，請填一個，例如 n.、v.、adj.、phr.。`,
          en: `"${text}" is not one part of speech, such as n., v., adj. or phr.`,
        },
      };
    }
    // Big5 lacks most phonetic symbols, and Excel writes "?" in their place.
    if (getCell('kk').includes('?')) {
      return {
        problem: {
          'zh-TW': '音標變成了問號，請另存成「CSV UTF-8」，或把音標留空。',
          en: 'The KK symbols became "?". Save as "CSV UTF-8", or leave KK empty.',
        },
      };
    }
    const forms = getCell('forms')
      .split(/\s*[,;，；、\n]\s*/)
      .filter((form) => form !== '');
    return { item: { term: getCell('term'), partOfSpeech, zh: getCell('zh'), kk: getCell('kk'), forms } };
  },
};

export const wordListCsvFormat: CsvFormat<IssueSource['wordList'][number]> = {
  columns: [
    ...glossaryCsvFormat.columns,
    {
      name: 'exampleEn',
      header: { 'zh-TW': '例句', en: 'Example' },
      aliases: ['英文例句'],
      example: 'We lit a lantern.',
    },
    {
      name: 'exampleZh',
      header: { 'zh-TW': '例句翻譯', en: 'Example translation' },
      aliases: ['例句中文', '中文例句'],
      example: '我們點了一盞燈籠。',
    },
  ],
  parseRow(getCell) {
    const result = glossaryCsvFormat.parseRow(getCell);
    if ('problem' in result) return result;
    return {
      item: {
        ...result.item,
        audioKey: null,
        exampleEn: getCell('exampleEn'),
        exampleZh: getCell('exampleZh'),
      },
    };
  },
};
