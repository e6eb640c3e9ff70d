import { Morphology } from '../text/Morphology';
import { Speller } from '../text/Speller';
import { LanguageModel } from './LanguageModel';
import { Lexicon } from './Lexicon';
import { loadDictionary } from './loadDictionary';
import { MODEL_FILES, readJsonModel, readNgramTable } from './modelFiles';
import { Tagger } from './Tagger';

/** Everything that the three engines know about English. */
export interface EnglishModel {
  lexicon: Lexicon;
  languageModel: LanguageModel;
  morphology: Morphology;
  speller: Speller;
  tagger: Tagger;
}

export function loadEnglishModel(modelDirectory: string): EnglishModel {
  const lexicon = new Lexicon(new Map(readJsonModel(modelDirectory, MODEL_FILES.lexicon)));
  const languageModel = new LanguageModel(lexicon.entries.keys(), readNgramTable(modelDirectory));
  return {
    lexicon,
    languageModel,
    morphology: new Morphology(lexicon),
    speller: new Speller(loadDictionary(require.resolve('dictionary-en')), lexicon, languageModel),
    tagger: new Tagger(lexicon, new Map(readJsonModel(modelDirectory, MODEL_FILES.tagger))),
  };
}
