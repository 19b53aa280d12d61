import { pluralizeWord } from './inflections';

/** The words of a group are interchangeable in any food name. */
const SYNONYM_GROUPS = [
  'barbecue bbq',
  'biryani biriyani',
  'chili chilli',
  'chocolate choc',
  'dal daal dhal dahl',
  'doughnut donut',
  'eggplant aubergine brinjal',
  'kadai kadhai karahi',
  'kebab kabab kabob',
  'lasagna lasagne',
  'mayonnaise mayo',
  'omelette omelet omlet',
  'paratha parantha',
  'sabzi sabji subzi',
  'sandwich sarnie butty',
  'shrimp prawn',
  'soy soya',
  'vegetable veg veggie',
  'yogurt yoghurt',
  'zucchini courgette',
].map(group => group.split(' ').flatMap(word => [word, pluralizeWord(word)]));

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(word => [word, group] as const)),
);

/** The result includes `word`. */
export function listSynonyms(word: string): string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}
