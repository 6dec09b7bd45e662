import {useSelector} from 'react-redux';
import {selectUnexpiredDownload} from '../store/articles/downloadsSlice';

/** The unexpired download of a newsletter, or undefined. */
export const useDownload = newsletterId =>
  useSelector(state =>
    selectUnexpiredDownload(state, newsletterId, Date.now()),
  );
