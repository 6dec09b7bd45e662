import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {invitationStarted} from '../../../../store/studio/studioDraftSlice';
import SheetRow from '../form/SheetRow';
import EventPicker from '../pickers/EventPicker';

const EventRow = ({card: {event, lang}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <SheetRow
      icon="calendar-blank-outline"
      label={t('studio.event.title')}
      detail={event?.title}
      value={!event && t('studio.optional')}
      sheetProps={{
        title: t('studio.event.choose'),
        subtitle: t('studio.event.hint'),
      }}
      renderContent={closeSheet => (
        <EventPicker
          selectedId={event?.id}
          cardLanguage={lang}
          onSelect={selectedEvent => {
            dispatch(invitationStarted(selectedEvent));
            closeSheet();
          }}
        />
      )}
    />
  );
};

export default EventRow;
