import type { LegalDocument } from './LegalDocument';

/** Names and licenses read the same in both languages. */
const artwork = [
  'Noto Sans TC, Noto Sans: Adobe, Google and the Noto Project Authors (SIL Open Font License 1.1)',
  'Fraunces: the Fraunces Project Authors (SIL Open Font License 1.1)',
  'Fluent Emoji: Microsoft (MIT)',
  'Ionicons: Ionic (MIT)',
];

const speech = [
  'CMU Pronouncing Dictionary: Carnegie Mellon University (BSD)',
  'vosk-model-small-en-us-0.15, Vosk: Alpha Cephei (Apache-2.0)',
  'speechocean762: Junbo Zhang, Zhiwen Zhang, Yongqing Wang, Zhiyong Yan, Qiong Song, Yukai Huang, Ke Li, Daniel Povey, Yujun Wang (CC BY 4.0)',
  'Festival, Flite, CMU ARCTIC: University of Edinburgh, Carnegie Mellon University, HTS Working Group',
];

const writing = [
  'ELLIPSE Corpus: Crossley, Tian, Baffour, Franklin, Kim, Morris, Benner, Picou, Boser (CC BY 4.0)',
  'ASAP 2.0: Crossley et al. (CC BY 4.0)',
  'ErAConD: Xun Yuan, Derek Pham, Sam Davidson, Zhou Yu (MIT)',
  'Tatoeba contributors (CC BY 2.0 FR)',
  'Mozilla Common Voice sentences (CC0)',
  'CC-CEDICT: MDBG and contributors (CC BY-SA 4.0)',
  'SCOWL dictionaries: Kevin Atkinson (MIT, BSD)',
  'wink-nlp: GRAYPE Systems (MIT)',
];

export const credits: LegalDocument = {
  'zh-TW': {
    title: '致謝與授權',
    sections: [
      { heading: '字型與插圖', paragraphs: artwork },
      { heading: '發音、旁白與口說評分', paragraphs: speech },
      { heading: '寫作批改', paragraphs: writing },
    ],
  },
  en: {
    title: 'Credits',
    sections: [
      { heading: 'Fonts and illustrations', paragraphs: artwork },
      { heading: 'Phonetics, narration and speech scoring', paragraphs: speech },
      { heading: 'Writing feedback', paragraphs: writing },
    ],
  },
};
