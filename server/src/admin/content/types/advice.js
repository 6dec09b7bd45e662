import {z} from 'zod';
import {
  findAdviceItem,
  listAdviceItems,
  saveAdvice,
} from '../../../resources/advice/editingRepository.js';
import {createTextSchema} from '../../forms/schemas.js';
import {SECTIONS} from '../../sections.js';
import {publicationSchema} from '../publication.js';

const answerSchema = createTextSchema(10_000);

const versionSchema = z.object({
  question: createTextSchema(300).min(1, 'Enter the question.'),
  answer: answerSchema,
});

/** @type {import('../contentTypes.js').ContentType} */
export const adviceType = {
  name: 'advice',
  section: SECTIONS.advice,
  description: 'Answer the questions that readers ask most.',
  canNotify: true,

  schema: publicationSchema,
  versionSchema,
  publishedVersionSchema: versionSchema.extend({
    answer: answerSchema.min(1, 'Write the answer before publishing.'),
  }),

  findItem: findAdviceItem,
  listItems: listAdviceItems,
  saveItem: saveAdvice,
};
