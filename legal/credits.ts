import type { LegalDocument } from './LegalDocument';

/** Names and licenses read the same in both languages. */
const artwork = [
  {
    name: 'Noto Sans TC, Noto Sans',
    attribution: 'Adobe, Google and the Noto Project Authors (SIL Open Font License 1.1)',
  },
  { name: 'Fraunces', attribution: 'The Fraunces Project Authors (SIL Open Font License 1.1)' },
  { name: 'Fluent Emoji', attribution: 'Microsoft (MIT)' },
  { name: 'Ionicons', attribution: 'Ionic (MIT)' },
];

const speech = [
  { name: 'CMU Pronouncing Dictionary', attribution: 'Carnegie Mellon University (BSD)' },
  { name: 'vosk-model-small-en-us-0.15, Vosk', attribution: 'Alpha Cephei (Apache-2.0)' },
  {
    name: 'speechocean762',
    attribution:
      'Junbo Zhang, Zhiwen Zhang, Yongqing Wang, Zhiyong Yan, Qiong Song, Yukai Huang, Ke Li, Daniel Povey, Yujun Wang (CC BY 4.0)',
  },
  {
    name: 'Festival, Flite, CMU ARCTIC',
    attribution: 'University of Edinburgh, Carnegie Mellon University, HTS Working Group',
  },
];

const writing = [
  {
    name: 'ELLIPSE Corpus',
    attribution: 'Crossley, Tian, Baffour, Franklin, Kim, Morris, Benner, Picou, Boser (CC BY 4.0)',
  },
  { name: 'ASAP 2.0', attribution: 'Crossley et al. (CC BY 4.0)' },
  { name: 'ErAConD', attribution: 'Xun Yuan, Derek Pham, Sam Davidson, Zhou Yu (MIT)' },
  { name: 'Tatoeba', attribution: 'Tatoeba contributors (CC BY 2.0 FR)' },
  { name: 'Common Voice sentences', attribution: 'Mozilla (CC0)' },
  { name: 'CC-CEDICT', attribution: 'MDBG and contributors (CC BY-SA 4.0)' },
  { name: 'SCOWL dictionaries', attribution: 'Kevin Atkinson (MIT, BSD)' },
  { name: 'wink-nlp', attribution: 'GRAYPE Systems (MIT)' },
];

export const credits: LegalDocument = {
  'zh-TW': {
    title: '致謝與授權',
    sections: [
      { heading: '字型與插圖', credits: artwork },
      { heading: '發音、旁白與口說評分', credits: speech },
      { heading: '寫作批改', credits: writing },
    ],
  },
  en: {
    title: 'Credits',
    sections: [
      { heading: 'Fonts and illustrations', credits: artwork },
      { heading: 'Phonetics, narration and speech scoring', credits: speech },
      { heading: 'Writing feedback', credits: writing },
    ],
  },
};
