import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {pickPhoto} from '../../../store/studio/draftThunks';

/** `choosePhoto` puts a photo from the library into the draft, and resolves to whether it did. */
export const usePhotoPicker = () => {
  const dispatch = useDispatch();
  const [isPicking, setIsPicking] = useState(false);

  const choosePhoto = async () => {
    setIsPicking(true);
    const isPicked = await dispatch(pickPhoto());
    setIsPicking(false);
    return isPicked;
  };

  return {isPicking, choosePhoto};
};
