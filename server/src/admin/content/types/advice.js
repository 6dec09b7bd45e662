import * as repository from '../../../resources/advice/editingRepository.js';
import {SECTIONS} from '../../sections.js';

/** @type {import('../contentTypes.js').ContentType} */
export const adviceType = {
  name: 'advice',
  section: SECTIONS.advice,
  description: 'Answer the questions that readers ask most.',
  canNotify: true,
  repository,

  versionFields: [
    {
      name: 'question',
      label: 'Question',
      format: 'line',
      maxLength: 300,
      requiredMessage: 'Enter the question.',
    },
    {
      name: 'answer',
      label: 'Answer',
      format: 'text',
      maxLength: 10_000,
      requiredMessage: 'Write the answer before publishing.',
    },
  ],
  summarizeFields: ({question, answer}) => ({title: question, summary: answer}),
};
