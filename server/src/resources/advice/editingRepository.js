// Advice has no shared fields of its own, so its row has no columns.
export const SHARED_FIELDS_SQL = 'SELECT';

export const LIST_COLUMNS_SQL = 'SELECT original.summary AS subtitle';
