import {useEffect, useState} from 'react';
import {useAdapters} from '../../../context/RuntimeContext';
import {CARD_HEIGHTS, CARD_WIDTH} from '../card/cardTokens';

/**
 * Captures `view` once it is given, and deletes the file on unmount.
 *
 * @returns {{uri?: string, hasFailed?: boolean}}
 */
export const useCardCapture = (view, format) => {
  const {viewCapture, crashReporter} = useAdapters();
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!view) {
      return undefined;
    }
    const capture = viewCapture
      .captureView(view, {width: CARD_WIDTH, height: CARD_HEIGHTS[format]})
      .then(uri => ({uri}))
      .catch(error => {
        crashReporter.recordError(error);
        return {hasFailed: true};
      });
    capture.then(setResult);

    return () => {
      capture
        .then(({uri}) => uri && viewCapture.removeCapture(uri))
        .catch(crashReporter.recordError);
    };
  }, [view, format, viewCapture, crashReporter]);

  return result;
};
