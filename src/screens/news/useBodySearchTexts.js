import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useUnexpiredDownloads} from '../../hooks/useUnexpiredDownloads';
import {readBodySearchTexts} from '../../store/articles/downloadThunks';

/** Reads the search text of every download from its file, but only while `isEnabled`. */
export const useBodySearchTexts = isEnabled => {
  const dispatch = useDispatch();
  const downloads = useUnexpiredDownloads();
  const [bodyTextsById, setBodyTextsById] = useState(null);

  useEffect(() => {
    if (isEnabled) {
      dispatch(readBodySearchTexts(downloads)).then(setBodyTextsById);
    }
  }, [dispatch, isEnabled, downloads]);

  return {
    bodyTextsById: isEnabled ? bodyTextsById : null,
    isReading: isEnabled && !bodyTextsById,
  };
};
