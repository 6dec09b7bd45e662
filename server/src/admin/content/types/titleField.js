export const TITLE_FIELD = {
  name: 'title',
  label: 'Title',
  format: 'line',
  maxLength: 200,
  requiredMessage: 'Enter a title.',
};
