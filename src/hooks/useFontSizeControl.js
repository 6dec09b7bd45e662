import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fontSizeSelected, selectFontSize} from '../store/settingsSlice';

const NEXT_FONT_SIZE = {s: 'm', m: 'l', l: 's'};

/** The first press on "Aa" opens the size bar; each further press selects the next size. */
export const useFontSizeControl = () => {
  const dispatch = useDispatch();
  const fontSize = useSelector(selectFontSize);
  const [isBarOpen, setIsBarOpen] = useState(false);

  return {
    isBarOpen,
    closeBar: () => setIsBarOpen(false),
    handleButtonPress: () => {
      if (isBarOpen) {
        dispatch(fontSizeSelected(NEXT_FONT_SIZE[fontSize]));
      }
      setIsBarOpen(true);
    },
  };
};
