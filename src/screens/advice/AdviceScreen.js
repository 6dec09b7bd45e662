import {useTranslation} from 'react-i18next';
import FontSizeBar from '../../components/FontSizeBar';
import FontSizeButton from '../../components/FontSizeButton';
import StackScreen from '../../components/StackScreen';
import {useFontSizeControl} from '../../hooks/useFontSizeControl';
import AdviceList from './components/AdviceList';
import SingleAnswer from './components/SingleAnswer';

/** Route params: optionally the `id` of one entry to show instead of the list. */
const AdviceScreen = ({route, navigation}) => {
  const id = route.params?.id;
  const {t} = useTranslation();
  const fontSizeControl = useFontSizeControl();

  return (
    <StackScreen
      title={t('advice.title')}
      actions={<FontSizeButton control={fontSizeControl} />}>
      {fontSizeControl.isBarOpen && <FontSizeBar />}
      {id ? (
        <SingleAnswer
          key={id}
          id={id}
          onShowAll={() => navigation.setParams({id: undefined})}
        />
      ) : (
        <AdviceList onScrollBeginDrag={fontSizeControl.closeBar} />
      )}
    </StackScreen>
  );
};

export default AdviceScreen;
