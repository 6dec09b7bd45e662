import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../../../components/AppText';
import MenuGroup from '../../../../components/MenuGroup';
import RowBadge from '../../../../components/RowBadge';
import Segments from '../../../../components/Segments';
import {LANGUAGE_DETAILS} from '../../../../constants/languages';
import {SPACE} from '../../../../constants/tokens';
import {setCardLanguage} from '../../../../store/studio/draftThunks';
import {draftEdited} from '../../../../store/studio/studioDraftSlice';
import {formatCardSize} from '../../card/cardTokens';
import {useCardOptions} from '../../useCardOptions';
import SheetRow from '../form/SheetRow';
import Step from '../form/Step';
import LanguagePicker from '../pickers/LanguagePicker';

const LanguageRow = ({lang}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <SheetRow
      icon="translate"
      label={t('studio.language.title')}
      value={LANGUAGE_DETAILS[lang].nativeName}
      sheetProps={{
        isTall: true,
        title: t('studio.language.title'),
        subtitle: t('studio.language.hint'),
      }}
      renderContent={closeSheet => (
        <LanguagePicker
          selectedCode={lang}
          onSelect={code => {
            dispatch(setCardLanguage(code));
            closeSheet();
          }}
        />
      )}
    />
  );
};

/** The card's language, design and format. */
const AppearanceSteps = ({card}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {options} = useCardOptions();
  return (
    <>
      <MenuGroup>
        <LanguageRow lang={card.lang} />
        <View style={styles.designRow}>
          <RowBadge name="palette-outline" />
          <AppText variant="titleMedium">{t('studio.style.title')}</AppText>
          <Segments
            label={t('studio.style.title')}
            options={options.style}
            value={card.style}
            onChange={style => dispatch(draftEdited({style}))}
            style={styles.designSegments}
          />
        </View>
      </MenuGroup>
      <Step title={t('studio.format.title')} note={formatCardSize(card.format)}>
        <Segments
          label={t('studio.format.title')}
          options={options.format.map(option => ({
            ...option,
            label: option.longLabel,
          }))}
          value={card.format}
          onChange={format => dispatch(draftEdited({format}))}
        />
      </Step>
    </>
  );
};

const styles = StyleSheet.create({
  designRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: 6,
    paddingVertical: 6,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  designSegments: {width: 188, marginLeft: 'auto'},
});

export default AppearanceSteps;
