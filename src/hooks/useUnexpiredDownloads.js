import {shallowEqual, useSelector} from 'react-redux';
import {selectDownloads} from '../store/articles/downloadsSlice';
import {isExpired} from '../utils/downloadExpiry';

/** @returns {import('../store/articles/downloadsSlice').Download[]} */
export const useUnexpiredDownloads = () =>
  useSelector(
    state =>
      selectDownloads(state).filter(
        download => !isExpired(download, Date.now()),
      ),
    shallowEqual,
  );
