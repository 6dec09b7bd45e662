import {useState} from 'react';
import {Keyboard} from 'react-native';
import MenuRow from '../../../../components/MenuRow';
import Sheet from '../../../../components/Sheet';

/** A MenuRow that opens a Sheet with `sheetProps` and the result of `renderContent(closeSheet)`. */
const SheetRow = ({sheetProps, renderContent, ...rowProps}) => {
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsVisible(true);
  };

  return (
    <>
      <MenuRow {...rowProps} onPress={openSheet} />
      <Sheet {...sheetProps} isVisible={isVisible} onClose={closeSheet}>
        {renderContent(closeSheet)}
      </Sheet>
    </>
  );
};

export default SheetRow;
