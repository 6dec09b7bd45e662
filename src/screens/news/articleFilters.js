import {filterBySearchQuery, normalizeSearchText} from '../../utils/search';

export const filterByTopic = (summaries, topic) =>
  topic ? summaries.filter(summary => summary.topic === topic) : summaries;

/** Searches titles, excerpts and the normalized bodies in `bodyTextsById`. */
export const searchSummaries = (summaries, query, bodyTextsById) =>
  filterBySearchQuery(summaries, query, ({id, title, excerpt}) =>
    [normalizeSearchText(`${title} ${excerpt}`), bodyTextsById?.[id]].join(' '),
  );
