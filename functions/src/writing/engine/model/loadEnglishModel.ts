import { Morphology } from '../text/Morphology';
import { Speller } from '../text/Speller';
import { EditClassifier } from './EditClassifier';
import { LanguageModel } from './LanguageModel';
import { Lexicon } from './Lexicon';
import { loadDictionary } from './loadDictionary';
import { MODEL_FILES, readEditModel, readJsonModel, readNgramTable } from './modelFiles';
import type { StemVectors } from './stemVectors';
import { Tagger } from './Tagger';

/** The models that analyse text. The edit classifier is trained on their output. */
export interface AnalysisModel {
  lexicon: Lexicon;
  languageModel: LanguageModel;
  morphology: Morphology;
  speller: Speller;
  tagger: Tagger;
}

/** Everything that the three engines know about English. */
export interface EnglishModel extends AnalysisModel {
  editClassifier: EditClassifier;
  stemVectors: StemVectors;
}

export function loadAnalysisModel(modelDirectory: string): AnalysisModel {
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

export function loadEnglishModel(modelDirectory: string): EnglishModel {
  return {
    ...loadAnalysisModel(modelDirectory),
    editClassifier: new EditClassifier(readEditModel(modelDirectory)),
    stemVectors: new Map(readJsonModel(modelDirectory, MODEL_FILES.stemVectors)),
  };
}
