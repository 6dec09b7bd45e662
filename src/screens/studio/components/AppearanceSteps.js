import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Segments from '../../../components/Segments';
import {draftEdited} from '../../../store/studio/studioDraftSlice';
import {formatCardSize} from '../card/cardTokens';
import {useCardOptions} from '../useCardOptions';
import Step from './Step';

const SegmentsStep = ({draft, field, ...stepProps}) => {
  const dispatch = useDispatch();
  const {options} = useCardOptions();
  return (
    <Step {...stepProps}>
      <Segments
        label={stepProps.title}
        options={options[field]}
        value={draft[field]}
        onChange={value => dispatch(draftEdited({[field]: value}))}
      />
    </Step>
  );
};

const AppearanceSteps = ({draft}) => {
  const {t} = useTranslation();
  return (
    <>
      <SegmentsStep
        number={7}
        title={t('studio.style.title')}
        draft={draft}
        field="style"
      />
      <SegmentsStep
        number={8}
        title={t('studio.format.title')}
        note={formatCardSize(draft.format)}
        draft={draft}
        field="format"
      />
    </>
  );
};

export default AppearanceSteps;
